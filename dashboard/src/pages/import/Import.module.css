.steps {
  display: flex;
  flex-wrap: wrap;
  gap: 8px 20px;
  margin: 0;
  padding: 0;
  list-style: none;
  color: var(--color-text-secondary);
  font-weight: 600;
}

.steps li {
  display: flex;
  align-items: center;
  gap: 8px;
}

.steps [aria-current] {
  color: var(--color-text-primary);
}

.stepNumber {
  display: grid;
  place-items: center;
  width: 24px;
  height: 24px;
  border: 1px solid var(--color-control-border);
  border-radius: 50%;
  font-size: 0.75rem;
}

.steps [aria-current] .stepNumber {
  border-color: var(--color-accent);
  background: var(--color-accent);
  color: var(--color-text-on-accent);
}

.steps [data-finished='true'] .stepNumber {
  border-color: var(--color-accent);
  color: var(--color-text-accent);
}

.legend {
  margin: 8px 0 12px;
  padding: 0;
  font-size: 1rem;
  font-weight: 600;
}

.kinds {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(140px, 1fr));
  gap: 12px;
}

.kind,
.dropZone {
  position: relative;
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 8px;
  border-radius: var(--radius-card);
  background: var(--color-surface);
  text-align: center;
}

.kind {
  padding: 18px 12px;
  border: var(--card-border);
  font-weight: 600;
}

.dropZone {
  min-height: 280px;
  padding: 24px;
  border: 1px dashed var(--color-control-border);
}

.dropZone strong {
  font-size: 1.125rem;
}

.dropZone svg,
.kind:has(:checked) svg {
  color: var(--color-text-accent);
}

.kind input,
.dropZone input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  margin: 0;
  opacity: 0;
  cursor: pointer;
}

.kind:has(:checked),
.dropZone:has(input:hover),
.dropZone[data-dragging='true'] {
  border-color: var(--color-accent);
  background: var(--color-surface-selected);
}

.kind:has(:focus-visible),
.dropZone:has(:focus-visible) {
  outline: 2px solid var(--color-text-primary);
  outline-offset: 2px;
}

.progress {
  width: 100%;
  font-weight: 600;
}

.progress progress {
  width: 100%;
  accent-color: var(--color-accent);
}

.mapping {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(280px, 1fr));
  gap: 16px;
  overflow-wrap: anywhere;
}

.counts {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 12px;
  margin: 0;
}

.counts > div {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 12px 16px;
  border: var(--card-border);
  border-radius: var(--radius-card);
  background: var(--color-surface);
}

.counts dd {
  margin: 0;
  font-size: 1.5rem;
  font-weight: 700;
}

.preview {
  display: grid;
  flex: 1 1 0;
  grid-template-columns: repeat(auto-fit, minmax(320px, 1fr));
  grid-auto-rows: minmax(0, 1fr);
  gap: 12px;
  min-height: 420px;
}
