.backdrop {
  position: fixed;
  z-index: 20;
  display: flex;
  align-items: center;
  justify-content: center;
  padding: 16px;
  background: var(--color-scrim);
  inset: 0;
}

.dialog {
  position: relative;
  display: flex;
  flex-direction: column;
  max-width: 100%;
  max-height: 100%;
  border: 1px solid var(--color-divider);
  border-radius: 16px;
  background: var(--color-surface);
  box-shadow: var(--shadow-overlay);
  animation: enter 140ms ease-out;
}

.small {
  width: 440px;
}

.medium {
  width: 560px;
}

.large {
  width: 960px;
}

.title {
  padding: 18px 60px 6px 20px;
  overflow-wrap: anywhere;
}

.close {
  position: absolute;
  top: 12px;
  right: 12px;
}

.body {
  position: relative;
  padding: 8px 20px 20px;
  overflow-y: auto;
}

.footer {
  display: flex;
  flex-wrap: wrap;
  justify-content: flex-end;
  gap: 8px;
  padding: 12px 20px;
  border-top: 1px solid var(--color-divider);
}

@keyframes enter {
  from {
    translate: 0 8px;
  }
}
