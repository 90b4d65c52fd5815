.drawer {
  display: flex;
  flex: none;
  flex-direction: column;
  width: 380px;
  max-width: 100%;
  border-left: 1px solid var(--color-divider);
  background: var(--color-surface);
}

.header {
  display: flex;
  align-items: center;
  min-height: 60px;
  padding: 8px 8px 8px 16px;
}

.header h2 {
  flex: 1;
  overflow-wrap: anywhere;
}

.body {
  position: relative;
  flex: 1;
  padding: 0 16px 24px;
  overflow-y: auto;
}

.footer {
  display: flex;
  flex-wrap: wrap;
  gap: 10px;
  padding: 12px 16px 16px;
  border-top: 1px solid var(--color-divider);
}

.footer > :last-child {
  flex: 1 1 170px;
  white-space: normal;
}

@media (max-width: 1199px) {
  .drawer {
    position: fixed;
    z-index: 10;
    box-shadow: var(--shadow-overlay);
    inset: 0 0 0 auto;
  }
}
