.checkboxRow label {
  gap: 6px;
}

.areaPicker input[type='search'] {
  width: 100%;
}

.areaOption {
  display: grid;
  width: 100%;
  min-height: 48px;
  align-content: center;
  border: 0;
  background: none;
  text-align: start;
  cursor: pointer;
  outline-offset: -2px;
}

.areaOption:hover {
  background: var(--color-surface-raised);
}

.days {
  display: grid;
  grid-template-columns: repeat(7, minmax(0, 1fr));
  gap: 6px;
  margin: 0;
  padding: 0;
  list-style: none;
}

.day {
  display: flex;
  flex-direction: column;
  gap: 10px;
  min-height: 112px;
  padding: 10px 8px;
  border: var(--card-border);
  border-radius: var(--radius-control);
  background: var(--color-background);
  overflow-wrap: anywhere;
}

.day:first-child {
  border: 1px solid var(--color-accent);
}

.day time {
  font-weight: 600;
}

.collection {
  display: grid;
  justify-items: start;
  gap: 2px;
}

.change {
  color: var(--color-warning);
  font-size: 0.75rem;
  font-weight: 600;
}

@media (max-width: 960px) {
  .days {
    grid-template-columns: repeat(auto-fill, minmax(120px, 1fr));
  }
}
