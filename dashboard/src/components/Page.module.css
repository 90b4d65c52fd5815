.page {
  display: flex;
  flex: 1;
  min-height: 0;
}

.content {
  position: relative;
  flex: 1;
  padding: 20px 24px 24px;
  overflow-y: auto;
  container: page / inline-size;
}

.content > header {
  flex: none;
  min-height: var(--control-height);
}

@media (max-width: 900px) {
  .content {
    padding: 16px;
  }
}
