.photo {
  display: grid;
  width: 100%;
  height: 100%;
  border-radius: inherit;
  background: var(--color-surface-raised);
  color: var(--color-text-secondary);
  object-fit: cover;
  place-items: center;
}

.button {
  display: block;
  overflow: hidden;
  border-radius: var(--radius-control);
  cursor: zoom-in;
  outline-offset: -2px;
}

.fullSize {
  height: 72vh;
  background: none;
  object-fit: contain;
}

.strip {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.strip > * {
  width: 64px;
  height: 64px;
}
