.frame {
  display: flex;
  min-height: 100dvh;
}

.column {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 24px;
  padding: 20px 24px;
}

.main {
  width: min(400px, 100%);
  margin: auto;
}

.aside {
  display: flex;
  flex: 1;
  border-left: var(--card-border);
  background: var(--color-surface);
}

@media (max-width: 900px) {
  .aside {
    display: none;
  }
}
