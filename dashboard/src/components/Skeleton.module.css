.blocks {
  display: grid;
  gap: 12px;
}

.block {
  border-radius: var(--radius-control);
  background: var(--color-surface-raised);
  animation: pulse 1.1s ease-in-out infinite alternate;
}

@keyframes pulse {
  to {
    opacity: 0.45;
  }
}
