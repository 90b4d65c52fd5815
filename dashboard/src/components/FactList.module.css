.facts {
  display: grid;
  gap: 4px;
}

.fact {
  display: flex;
  gap: 9px;
  color: var(--color-text-secondary);
  overflow-wrap: anywhere;
}

.fact > svg {
  margin-top: 2px;
}
