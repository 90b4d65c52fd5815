.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.chip {
  display: inline-flex;
  align-items: center;
  gap: 6px;
  min-height: 36px;
  padding: 0 14px;
  border: 1px solid var(--color-divider);
  border-radius: 999px;
  background: var(--color-surface);
  font-weight: 600;
}

.chip:hover {
  border-color: var(--color-control-border);
}

.chip[aria-pressed='true'] {
  border-color: var(--color-accent);
  background: var(--color-surface-selected);
}

.count {
  color: var(--color-text-secondary);
  font-size: 0.75rem;
}
