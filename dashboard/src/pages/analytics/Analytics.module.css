.figures {
  display: flex;
  flex-wrap: wrap;
  gap: 16px;
}

.figures > li {
  flex: 1 1 166px;
}

.figure {
  display: flex;
  flex-direction: column;
  height: 100%;
  padding: 16px 8px 16px 16px;
  border: var(--card-border);
  border-radius: var(--radius-card);
  background: var(--color-surface);
  color: var(--color-text-secondary);
}

.figure strong {
  color: var(--color-text-primary);
  font-size: clamp(1.25rem, 2.35cqi, 1.75rem);
  line-height: 1.4;
}

.figure small {
  word-spacing: normal;
  font-size: 0.75rem;
}

.bar {
  display: flex;
  align-items: center;
  gap: 8px;
}

.track {
  flex: 1;
  min-width: 40px;
  height: 8px;
  overflow: hidden;
  border-radius: 4px;
  background: var(--color-surface-raised);
}

.fill {
  display: block;
  height: 100%;
  border-radius: inherit;
}

.barValue {
  min-width: 3em;
  font-variant-numeric: tabular-nums;
  text-align: end;
}

.success {
  background: var(--color-accent);
}

.info {
  background: var(--color-info);
}

.warning {
  background: var(--color-warning);
}

.danger {
  background: var(--color-text-danger);
}

.neutral {
  background: var(--color-text-primary);
}

.muted {
  background: var(--color-control-border);
}

.table {
  width: 100%;
  border-spacing: 0;
}

.table :is(th, td) {
  padding: 4px 0 4px 16px;
  font-weight: 400;
  text-align: end;
}

.table tr > :first-child {
  padding-left: 0;
  text-align: start;
}

.table thead th {
  padding-bottom: 8px;
  color: var(--color-text-secondary);
  font-size: 0.75rem;
  font-weight: 500;
}

.table tbody :is(th, td) {
  height: 41px;
  border-top: 1px solid var(--color-divider);
}

.table tbody th {
  font-weight: 600;
}

.table td {
  white-space: nowrap;
}

.table .wideCell {
  width: 40%;
  text-align: start;
}

.rowLink {
  color: inherit;
  font-weight: 600;
  text-align: start;
  text-decoration: none;
}

.rowLink:hover {
  color: var(--color-text-accent);
  text-decoration: underline;
}

.cardLink {
  font-weight: 600;
  text-decoration: none;
}

.cardLink:hover {
  text-decoration: underline;
}

.zoneTable {
  display: flex;
  flex: none;
  flex-direction: column;
  max-height: 840px;
  border: var(--card-border);
  border-radius: var(--radius-card);
  background: var(--color-surface);
}

.zoneTable > h2 {
  padding: 16px 16px 4px;
}

.zoneTable > div {
  border: 0;
}

.cards {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 16px;
}

@container page (max-width: 860px) {
  .cards {
    grid-template-columns: minmax(0, 1fr);
  }
}
