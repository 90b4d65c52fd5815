.measures {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.measures > div {
  flex: 1 1 30%;
  padding: 10px 12px;
  border-radius: var(--radius-control);
  background: var(--color-surface-raised);
}

.measures dt {
  color: var(--color-text-secondary);
  font-size: 0.75rem;
}

.measures dd {
  font-size: 1.25rem;
  font-weight: 700;
}

.shift {
  display: grid;
  grid-template-columns: 4em minmax(0, 1fr) auto;
  align-items: center;
  gap: 8px;
  padding: 8px 0;
  border-top: 1px solid var(--color-divider);
}
