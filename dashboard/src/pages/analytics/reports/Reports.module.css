.heading {
  display: flex;
  align-items: center;
  gap: 14px;
}

.icon {
  display: grid;
  flex: none;
  width: 52px;
  height: 52px;
  border-radius: var(--radius-card);
  background: var(--color-surface-selected);
  color: var(--color-text-accent);
  place-items: center;
}

.contents {
  flex: 1;
}

.contents li {
  display: flex;
  gap: 8px;
  padding: 3px 0;
}

.contents svg {
  margin-top: 2px;
  color: var(--color-text-accent);
}

.download {
  align-self: flex-start;
}
