.state {
  display: grid;
  justify-items: center;
  gap: 4px;
  max-width: 440px;
  margin: auto;
  padding: 56px 16px;
  text-align: center;
}

.icon {
  display: grid;
  width: 68px;
  height: 68px;
  margin-bottom: 20px;
  border-radius: 50%;
  background: var(--color-surface-selected);
  box-shadow: 0 0 0 10px color-mix(in srgb, currentcolor 6%, transparent);
  color: var(--color-text-accent);
  place-items: center;
}

.errorIcon {
  background: var(--color-surface-raised);
  color: var(--color-text-danger);
}

.title {
  font-size: 1.125rem;
  font-weight: 700;
}

.action {
  margin-top: 12px;
}
