.notice {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 10px 12px;
  border: 1px solid color-mix(in srgb, currentcolor 45%, transparent);
  border-radius: var(--radius-control);
  background: var(--color-surface);
}

.message {
  flex: 1;
  min-width: 0;
  color: var(--color-text-primary);
  overflow-wrap: anywhere;
}

.info {
  color: var(--color-info);
}

.success {
  color: var(--color-text-accent);
}

.warning {
  color: var(--color-warning);
}

.danger {
  color: var(--color-text-danger);
}
