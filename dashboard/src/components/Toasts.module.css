.viewport {
  position: fixed;
  z-index: 40;
  bottom: 20px;
  left: 50%;
  width: max-content;
  max-width: min(520px, 90vw);
  translate: -50%;
}

.toast {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 6px 6px 6px 14px;
  border: 1px solid currentcolor;
  border-radius: var(--radius-card);
  background: var(--color-surface);
  box-shadow: var(--shadow-overlay);
  color: var(--color-text-accent);
}

.error {
  color: var(--color-text-danger);
}

.message {
  color: var(--color-text-primary);
  font-weight: 600;
  overflow-wrap: anywhere;
}
