.player {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 6px 14px 6px 10px;
  border: var(--card-border);
  border-radius: var(--radius-card);
  background: var(--color-background);
}

.toggle {
  display: flex;
  border-radius: 50%;
  color: var(--color-text-accent);
}

.waveform {
  position: relative;
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: space-between;
  height: 26px;
}

.waveform:has(:focus-visible) {
  outline: 2px solid var(--color-text-accent);
  outline-offset: 2px;
}

.waveform > span {
  width: 3px;
  min-height: 4px;
  border-radius: 2px;
  background: var(--color-control-border);
}

.waveform > .played {
  background: var(--color-accent);
}

.waveform > input {
  position: absolute;
  width: 100%;
  height: 100%;
  margin: 0;
  cursor: pointer;
  opacity: 0;
}
