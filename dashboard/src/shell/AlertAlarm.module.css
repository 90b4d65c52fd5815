.banner {
  position: fixed;
  z-index: 15;
  top: 10px;
  left: 50%;
  display: flex;
  align-items: center;
  gap: 14px;
  padding: 8px 8px 8px 16px;
  border: var(--card-border);
  border-radius: var(--radius-card);
  background: var(--color-danger);
  box-shadow: var(--shadow-overlay);
  color: var(--color-text-on-danger);
  translate: -50%;
}

.banner > :is(a, button) {
  color: inherit;
  font-weight: 700;
  outline-color: currentcolor;
  white-space: nowrap;
}
