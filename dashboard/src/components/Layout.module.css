.stack {
  display: flex;
  flex-direction: column;
  min-width: 0;
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
}

.spread {
  justify-content: space-between;
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(180px, 1fr));
  gap: 16px;
}

.gap4 {
  gap: 4px;
}

.gap8 {
  gap: 8px;
}

.gap12 {
  gap: 12px;
}

.gap16 {
  gap: 16px;
}

.gap24 {
  gap: 24px;
}

.muted {
  color: var(--color-text-secondary);
  font-weight: 400;
}

.small {
  font-size: 0.75rem;
}

.card {
  padding: 16px;
  border: var(--card-border);
  border-radius: var(--radius-card);
  background: var(--color-surface);
}
