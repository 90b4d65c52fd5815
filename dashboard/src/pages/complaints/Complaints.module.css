.toolbar {
  display: flex;
  align-items: flex-end;
  justify-content: space-between;
  gap: 8px;
}

/* The space is reserved so that the button never pushes the table down. */
.updates {
  display: flex;
  flex: none;
  align-items: center;
  justify-content: flex-end;
  width: 140px;
  height: var(--control-height);
}

.tableArea {
  display: flex;
  flex-direction: column;
  min-height: 300px;
}

.row {
  cursor: pointer;
}

.row:has(:checked) {
  background: color-mix(
    in srgb,
    var(--color-surface-selected) 45%,
    transparent
  );
}

.openButton {
  position: relative;
  display: block;
  width: 100%;
  min-width: 170px;
  border-radius: var(--radius-control);
  text-align: start;
}

/* Cells keep one size whatever their content, so live updates move nothing. */
.status {
  min-width: 100px;
  min-height: 44px;
  align-content: center;
}

.serviceLevel {
  min-width: 132px;
  white-space: nowrap;
}

.worker {
  display: block;
  min-width: 84px;
  contain: inline-size;
}

.rowActions {
  display: flex;
  justify-content: flex-end;
  min-width: 132px;
}

.workerCaption {
  display: none;
  margin: 2px 0 0 4px;
  color: var(--color-text-secondary);
  font-size: 0.75rem;
}

.summary {
  display: flex;
  flex: 1;
  align-items: center;
  gap: 12px;
}

.thumbnail {
  display: flex;
  flex: none;
  align-items: center;
  justify-content: center;
  width: 44px;
  height: 44px;
  border-radius: var(--radius-control);
  background: var(--color-surface-raised);
  color: var(--color-text-secondary);
}

.summaryLines {
  display: grid;
  flex: 1;
  contain: inline-size;
}

.summaryLines > *,
.worker {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.summary small {
  color: var(--color-text-secondary);
  font-size: 0.75rem;
}

.category {
  font-weight: 600;
}

.bulkBar {
  padding: 8px 8px 8px 16px;
  border: 1px solid var(--color-accent);
  border-radius: var(--radius-card);
  background: var(--color-surface-selected);
}

.bulkBar > strong {
  flex: 1;
}

.result {
  display: flex;
  align-items: center;
  gap: 12px;
}

.failure {
  flex: 1;
  color: var(--color-text-danger);
  text-align: end;
}

/* On a narrow page the worker moves under the status, and the reference yields to the address. */
@container page (max-width: 840px) {
  .workerCaption {
    display: block;
  }

  .openButton .reference {
    position: absolute;
    clip-path: inset(50%);
  }
}
