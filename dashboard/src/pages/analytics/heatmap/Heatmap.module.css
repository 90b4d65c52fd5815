.layout {
  display: grid;
  flex: 1;
  grid-template: minmax(0, 1fr) / minmax(0, 1fr) 320px;
  gap: 16px;
  min-height: 420px;
}

.sidebar {
  overflow-y: auto;
}

.swatch {
  width: 26px;
  height: 8px;
  border-radius: 4px;
}

.tooltip {
  position: absolute;
  padding: 4px 10px;
  border-radius: var(--radius-control);
  background: var(--color-text-primary);
  color: var(--color-text-on-accent);
  font-weight: 600;
  pointer-events: none;
  translate: -50% calc(-100% - 12px);
  white-space: nowrap;
}

.hotspots {
  margin-inline: -8px;
  counter-reset: rank;
}

.hotspot {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 9px 8px;
  border-radius: var(--radius-control);
  color: var(--color-text-primary);
  counter-increment: rank;
  font-weight: 600;
  text-decoration: none;
}

.hotspot:hover {
  background: var(--color-surface-raised);
}

.hotspot::before {
  display: grid;
  flex: none;
  width: 28px;
  height: 28px;
  border-radius: var(--radius-control);
  background: var(--color-surface-selected);
  color: var(--color-text-accent);
  content: counter(rank) / '';
  place-items: center;
}

.hotspotLines {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  overflow-wrap: anywhere;
}

@container page (max-width: 720px) {
  .layout {
    flex: none;
    grid-template: 480px auto / minmax(0, 1fr);
  }
}
