.field {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 6px;
}

.labelRow {
  display: flex;
  align-items: baseline;
  gap: 8px;
  font-weight: 600;
}

.legend {
  margin-bottom: 8px;
  font-weight: 600;
}

.error {
  display: flex;
  align-items: center;
  gap: 6px;
  color: var(--color-text-danger);
  font-size: 0.75rem;
  font-weight: 600;
}

.control {
  flex: none;
  min-height: var(--control-height);
  padding: 6px 12px;
  border: 1px solid var(--color-divider);
  border-radius: var(--radius-control);
  background: var(--color-surface);
}

.control:hover {
  border-color: var(--color-control-border);
}

.control:focus-visible {
  outline-offset: -1px;
}

.control:disabled {
  color: var(--color-text-secondary);
}

textarea.control {
  resize: vertical;
}

.select,
.trigger {
  max-width: 240px;
  font-weight: 600;
  cursor: pointer;
}

.field .control {
  width: 100%;
  max-width: none;
  min-height: 42px;
  border-color: var(--color-control-border);
  background: var(--color-background);
  font-weight: 400;
}

.field .control[aria-invalid] {
  border-color: var(--color-text-danger);
}

.selectFrame,
.searchFrame {
  position: relative;
  display: inline-flex;
  align-items: center;
}

.select {
  padding-right: 34px;
  text-overflow: ellipsis;
  appearance: none;
  field-sizing: content;
}

.selectFrame > svg {
  position: absolute;
  right: 12px;
  pointer-events: none;
}

.searchFrame > svg {
  position: absolute;
  left: 13px;
  color: var(--color-text-secondary);
  pointer-events: none;
}

.searchFrame > input {
  width: 250px;
  padding-left: 37px;
}

.trigger {
  display: inline-flex;
  align-items: center;
  justify-content: space-between;
  gap: 7px;
}

.trigger > span {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.checkbox {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 36px;
  cursor: pointer;
}

.options {
  max-height: 324px;
  overflow-y: auto;
}

.options > * {
  padding: 0 8px;
  border-radius: var(--radius-control);
}

.options > div:hover {
  background: var(--color-surface-raised);
}

.radioCard {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 10px 14px;
  border: var(--card-border);
  border-radius: var(--radius-card);
  background: var(--color-background);
  font-weight: 600;
  cursor: pointer;
}

.radioCard:hover {
  border-color: var(--color-control-border);
}

.radioCard:has(:checked) {
  border-color: var(--color-accent);
  background: var(--color-surface-selected);
}

.tag {
  color: var(--color-text-accent);
  font-size: 0.75rem;
}

.description {
  display: block;
  color: var(--color-text-secondary);
  font-size: 0.75rem;
  font-weight: 400;
}
