.checklist {
  max-width: 880px;
}

.checklist progress {
  width: 100%;
  height: 8px;
  overflow: hidden;
  border: 0;
  border-radius: 4px;
  appearance: none;
  background: var(--color-surface-raised);
}

.checklist progress::-webkit-progress-bar {
  background: none;
}

.checklist progress::-webkit-progress-value {
  background: var(--color-accent);
}

.checklist progress::-moz-progress-bar {
  background: var(--color-accent);
}

.step {
  display: flex;
  align-items: center;
  gap: 16px;
  padding: 14px 0;
}

.step + .step {
  border-top: 1px solid var(--color-divider);
}

.marker {
  display: grid;
  flex: none;
  width: 34px;
  height: 34px;
  border: 1px solid var(--color-control-border);
  border-radius: 50%;
  font-weight: 700;
  place-items: center;
}

.done {
  border-color: var(--color-accent);
  background: var(--color-accent);
  color: var(--color-text-on-accent);
}

.text {
  flex: 1;
}
