.title {
  font-size: 1.5rem;
  font-weight: 700;
  line-height: 1.35;
}

.artwork {
  width: min(480px, 84%);
  margin: auto;
  text-align: center;
  text-wrap: balance;
}

.drawing {
  position: relative;
  margin-bottom: 16px;
}

.ward,
.highlightedWard {
  stroke-linejoin: round;
}

.ward {
  fill: var(--color-map-land);
  stroke: var(--color-map-main-road);
  stroke-width: 2;
}

.highlightedWard {
  fill: var(--color-surface-selected);
  stroke: var(--color-accent);
  stroke-width: 3;
}

.pin {
  position: absolute;
  display: grid;
  justify-items: center;
  gap: 6px;
  translate: -50% -70%;
}

.pin::after {
  width: 10px;
  height: 10px;
  border-radius: 50%;
  background: var(--color-text-primary);
  box-shadow: 0 0 0 5px
    color-mix(in srgb, var(--color-text-primary) 15%, transparent);
  content: '';
}
