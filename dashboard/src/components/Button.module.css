.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: var(--control-height);
  padding: 0 14px;
  border: 1px solid transparent;
  border-radius: var(--radius-control);
  color: var(--color-text-primary);
  font-weight: 600;
  text-decoration: none;
  white-space: nowrap;
  transition:
    background-color 120ms,
    filter 120ms;
}

.button:active {
  filter: brightness(0.88);
}

.button:disabled,
.iconOnly[aria-disabled] {
  cursor: not-allowed;
  opacity: 0.5;
}

.large {
  min-height: 44px;
  padding: 0 16px;
  border-radius: var(--radius-card);
  font-size: 1rem;
}

.primary {
  background: var(--color-accent);
  color: var(--color-text-on-accent);
  font-weight: 700;
}

.primary:hover {
  background: var(--color-text-accent);
}

.danger {
  background: var(--color-danger);
  color: var(--color-text-on-danger);
}

.danger:hover {
  border-color: var(--color-text-danger);
}

.secondary {
  border-color: var(--color-control-border);
}

.text,
.muted {
  min-height: 32px;
  padding: 0 6px;
}

.text {
  color: var(--color-text-accent);
}

.muted {
  color: var(--color-text-secondary);
  font-weight: 500;
}

.iconOnly {
  flex: none;
  width: var(--control-height);
  padding: 0;
}

:is(.secondary, .text, .muted, .iconOnly):hover:not(
    :disabled,
    [aria-disabled]
  ) {
  background: var(--color-surface-raised);
}

.spinner {
  animation: spin 900ms linear infinite;
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}
