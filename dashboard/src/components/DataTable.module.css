.frame {
  display: flex;
  flex-direction: column;
  min-height: 0;
  overflow: hidden;
  border: var(--card-border);
  border-radius: var(--radius-card);
  background: var(--color-surface);
}

/* On a short screen the page scrolls rather than squeeze a long table. */
.frame:has(tbody tr:nth-child(5)) {
  min-height: 300px;
}

.frame:not(:has(tbody tr:nth-child(5))) {
  flex-shrink: 0;
}

.scroller {
  position: relative;
  overflow: auto;
  outline-offset: -2px;
  scroll-padding-top: 48px;
  scrollbar-color: var(--color-divider) transparent;
}

.table {
  width: 100%;
  border-spacing: 0;
}

.table :is(th, td) {
  padding: 8px 10px;
  text-align: start;
}

.table :is(th, td):first-child {
  padding-left: 16px;
}

.table :is(th, td):last-child {
  padding-right: 12px;
}

.table th {
  position: sticky;
  z-index: 1;
  top: 0;
  height: 40px;
  border-bottom: 1px solid var(--color-divider);
  background: var(--color-surface);
  color: var(--color-text-secondary);
  font-size: 0.75rem;
  font-weight: 600;
  white-space: nowrap;
}

.table td {
  height: 54px;
  overflow-wrap: break-word;
}

.table tr + tr > td {
  border-top: 1px solid var(--color-divider);
}

.table tbody tr:hover {
  background: color-mix(in srgb, var(--color-surface-raised) 45%, transparent);
}

.table tbody tr[aria-current='true'] {
  background: var(--color-surface-selected);
  box-shadow: inset 3px 0 var(--color-accent);
}

.table .end {
  text-align: end;
  white-space: nowrap;
}

.sortButton {
  display: inline-flex;
  align-items: center;
  gap: 4px;
  min-height: 24px;
}

@container page (max-width: 840px) {
  .secondary {
    display: none;
  }
}
