.row {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  gap: 8px;
}

.row input {
  font-family: ui-monospace, monospace;
  text-overflow: ellipsis;
}
