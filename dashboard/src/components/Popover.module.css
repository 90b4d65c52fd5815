.popover {
  z-index: 30;
  display: flex;
  flex-direction: column;
  gap: 8px;
  min-width: max(240px, var(--radix-popover-trigger-width));
  max-width: calc(100vw - 24px);
  max-height: min(520px, var(--radix-popover-content-available-height));
  padding: 8px;
  overflow-y: auto;
  border: 1px solid var(--color-divider);
  border-radius: var(--radius-card);
  background: var(--color-surface);
  box-shadow: var(--shadow-overlay);
}
