.layout {
  display: flex;
  flex: 1;
  gap: 16px;
  min-height: 320px;
}

.list {
  position: relative;
  width: 420px;
  overflow-y: auto;
}

.card {
  padding: 16px;
  border: var(--card-border);
  border-radius: var(--radius-card);
  background: var(--color-surface);
}

.open {
  border-color: var(--color-danger);
}

.selected {
  border-color: var(--color-accent);
}

.heading {
  display: flex;
  align-items: center;
  gap: 12px;
}

.caller {
  flex: 1;
  overflow-wrap: anywhere;
}

.caller h2 {
  font-size: 1rem;
}

.icon {
  display: grid;
  flex: none;
  width: 40px;
  height: 40px;
  border-radius: 50%;
  background: var(--color-surface-raised);
  place-items: center;
}

.open .icon {
  background: var(--color-danger);
  color: var(--color-text-on-danger);
}

@container page (max-width: 760px) {
  .layout {
    flex-direction: column-reverse;
    min-height: 520px;
  }

  .list {
    flex: 2;
    width: auto;
  }
}
