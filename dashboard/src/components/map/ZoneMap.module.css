.frame {
  position: relative;
  display: flex;
  flex: 1;
  min-height: 160px;
  overflow: hidden;
  border: 1px solid var(--color-divider);
  border-radius: var(--radius-card);
  background: var(--color-map-land);
  isolation: isolate;
}

.frame .map {
  position: absolute;
  font: inherit;
  inset: 0;
}

.frame canvas:focus-visible {
  outline-offset: -3px;
}

.frame :global(.maplibregl-ctrl-group) {
  border: 1px solid var(--color-control-border);
  border-radius: var(--radius-control);
  background: var(--color-surface);
  box-shadow: none;
}

.frame :global(.maplibregl-ctrl-group button + button) {
  border-color: var(--color-divider);
}

.frame :global(.maplibregl-ctrl-icon) {
  filter: invert(1);
}

.frame :global(.maplibregl-ctrl-scale) {
  border-width: 1px;
  border-color: var(--color-text-secondary);
  background: var(--color-map-land);
  color: var(--color-text-secondary);
}

.pin {
  display: grid;
  width: 30px;
  height: 30px;
  border: 2px solid var(--color-text-primary);
  border-radius: 50% 50% 50% 0;
  background: var(--color-accent);
  color: var(--color-text-on-accent);
  place-items: center;
  rotate: -45deg;
  translate: 0 -6px;
}

.pin > svg {
  rotate: 45deg;
}

.danger {
  background: var(--color-danger);
  color: var(--color-text-on-danger);
}

.muted {
  background: var(--color-surface-raised);
  color: var(--color-text-primary);
}

.caption {
  position: relative;
  display: flex;
  align-items: center;
  gap: 8px;
  margin: auto;
  padding: 16px;
  color: var(--color-text-secondary);
  pointer-events: none;
}

.caption button {
  pointer-events: auto;
}
