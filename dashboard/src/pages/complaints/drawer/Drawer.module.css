.cover {
  position: relative;
  margin-inline: -16px;
}

.cover > button {
  width: 100%;
  height: 200px;
  border-radius: 0;
}

.cover > div {
  position: absolute;
  right: 12px;
  bottom: 12px;
}

.cover > div > button {
  width: 48px;
  height: 48px;
  border: 2px solid var(--color-surface);
}

.category {
  font-size: 1.125rem;
  font-weight: 700;
}

.evidence {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
}

.evidence button {
  width: 100%;
  height: 128px;
  margin-bottom: 4px;
}

.event {
  position: relative;
  padding: 0 0 14px 24px;
}

.event > strong {
  font-weight: 600;
}

.event::before,
.event:not(:last-child)::after {
  position: absolute;
  content: '';
}

.event::before {
  top: 5px;
  left: 1px;
  width: 11px;
  height: 11px;
  border-radius: 50%;
  background: var(--color-control-border);
}

.event:last-child::before {
  background: var(--color-accent);
  box-shadow: 0 0 0 4px var(--color-surface-selected);
}

.event::after {
  top: 20px;
  bottom: 0;
  left: 6px;
  border-left: 1px solid var(--color-divider);
}
