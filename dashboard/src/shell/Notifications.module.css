.bell {
  position: relative;
}

.bell[data-count]::after {
  position: absolute;
  top: 0;
  left: 18px;
  box-sizing: border-box;
  min-width: 17px;
  padding: 0 4px;
  border-radius: 999px;
  background: var(--color-warning);
  color: var(--color-text-on-accent);
  content: attr(data-count);
  font-size: 0.6875rem;
  font-weight: 700;
}

.panel {
  width: 400px;
}

.header {
  min-height: 36px;
  padding-left: 8px;
}

.list {
  overflow-y: auto;
}

.item {
  display: flex;
  gap: 12px;
  padding: 10px 8px;
  border-top: 1px solid var(--color-divider);
}

.item > svg {
  margin-top: 2px;
  color: var(--color-text-secondary);
}

.unread > svg {
  color: var(--color-warning);
}

.text {
  display: grid;
  flex: 1;
  justify-items: start;
  overflow-wrap: anywhere;
}

.text > :first-child {
  color: inherit;
  text-decoration: none;
}

.text > :first-child:hover {
  text-decoration: underline;
}

.text > :nth-child(3) {
  margin-left: -7px;
}

.unread .text > :first-child {
  font-weight: 600;
}

.dot {
  width: 8px;
  height: 8px;
  margin-top: 7px;
  border-radius: 50%;
  background: var(--color-accent);
}
