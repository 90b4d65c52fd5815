.content {
  display: flex;
  flex: 1;
  gap: 16px;
  min-height: 300px;
}

.table {
  display: flex;
  flex: 6;
  flex-direction: column;
  min-width: 0;
}

.aside {
  display: flex;
  flex: 5;
}

.rowActions {
  display: flex;
  align-items: center;
  justify-content: flex-end;
}

.rowActions > button[aria-label]:not(:hover) {
  color: var(--color-text-secondary);
}

.name {
  display: flex;
  align-items: center;
  gap: 12px;
  font-weight: 600;
  text-align: start;
}

.icon {
  display: grid;
  flex: none;
  width: 38px;
  height: 38px;
  border-radius: var(--radius-control);
  background: var(--color-surface-raised);
  place-items: center;
}

.lines {
  display: grid;
  min-width: 130px;
  overflow-wrap: anywhere;
}

@container page (max-width: 840px) {
  .content:has(.aside) {
    flex-direction: column-reverse;
    min-height: 560px;
  }

  .table {
    min-height: 0;
  }

  .aside {
    flex: 0 0 240px;
  }
}
