.mapCard {
  grid-row: span 2;
  min-height: 480px;
}

.chart :focus:not(:focus-visible) {
  outline: none;
}

.legendItem {
  font-size: 0.75rem;
}

.legendItem::before {
  display: inline-block;
  width: 7px;
  height: 7px;
  margin-right: 5px;
  border-radius: 50%;
  background: currentcolor;
  content: '';
}

.shares {
  display: flex;
  gap: 2px;
  height: 14px;
  margin-top: 4px;
  overflow: hidden;
  border-radius: 7px;
}

.shareLegend {
  display: flex;
  flex-wrap: wrap;
  gap: 4px 16px;
  margin-bottom: 12px;
  color: var(--color-text-secondary);
  font-size: 0.75rem;
}

.shareLegend span {
  display: inline-block;
  width: 8px;
  height: 8px;
  margin-right: 6px;
  border-radius: 50%;
}

.shareLegend b {
  color: var(--color-text-primary);
}
