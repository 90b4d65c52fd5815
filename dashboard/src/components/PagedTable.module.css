.pagination {
  display: flex;
  align-items: center;
  padding: 2px 8px 2px 16px;
  border-top: 1px solid var(--color-divider);
}

.pagination > :first-child {
  flex: 1;
}
