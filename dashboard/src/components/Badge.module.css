.badge {
  display: inline-flex;
  align-items: center;
  gap: 5px;
  width: fit-content;
  padding: 2px 9px 2px 7px;
  border: var(--card-border);
  border-radius: 999px;
  background: var(--color-surface-raised);
  font-size: 0.75rem;
  font-weight: 700;
  white-space: nowrap;
}

.neutral {
  color: var(--color-text-primary);
}

.muted {
  color: var(--color-text-secondary);
}

.success {
  color: var(--color-text-accent);
}

.info {
  color: var(--color-info);
}

.warning {
  color: var(--color-warning);
}

.danger {
  color: var(--color-text-danger);
}
