/* The --color-* variables come from the design tokens: see theme.js. */
:root {
  --radius-control: 8px;
  --radius-card: 12px;
  --control-height: 38px;
  --card-border: 1px solid transparent;
  --shadow-overlay: 0 12px 40px rgb(0 0 0 / 45%);
  color-scheme: dark;
}

:root[data-theme='highContrast'] {
  --card-border: 1px solid var(--color-divider);
}

*,
*::before,
*::after {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--color-background);
  color: var(--color-text-primary);
  font-family: 'Plus Jakarta Sans', system-ui, sans-serif;
  font-size: 0.875rem;
  line-height: 1.45;
  word-spacing: 0.06em;
  -webkit-font-smoothing: antialiased;
}

h1,
h2,
h3,
p,
ul,
ol,
dl,
dd,
figure,
fieldset {
  margin: 0;
}

h1 {
  font-size: 1.5rem;
}

h2 {
  font-size: 1.125rem;
}

h3 {
  font-size: 1rem;
  font-weight: 600;
}

ul,
ol {
  padding: 0;
  list-style: none;
}

fieldset {
  min-width: 0;
  padding: 0;
  border: 0;
}

legend {
  padding: 0;
}

a {
  color: var(--color-text-accent);
}

button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
  word-spacing: inherit;
}

button {
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;
}

input[type='checkbox'],
input[type='radio'] {
  flex: none;
  width: 18px;
  height: 18px;
  margin: 0;
  border: 1.5px solid var(--color-control-border);
  border-radius: 5px;
  appearance: none;
  cursor: pointer;
  vertical-align: middle;
}

input[type='radio'] {
  padding: 3px;
  border-radius: 50%;
}

input[type='radio']:checked {
  border-color: var(--color-text-accent);
  background: var(--color-text-accent) content-box;
}

input[type='checkbox']:checked {
  border-color: var(--color-accent);
  background: var(--color-accent);
}

input[type='checkbox']:checked::before {
  display: block;
  height: 100%;
  background: var(--color-text-on-accent);
  clip-path: polygon(8% 54%, 20% 42%, 39% 60%, 80% 18%, 92% 30%, 39% 84%);
  content: '';
}

@media (forced-colors: active) {
  input[type='checkbox'],
  input[type='radio'] {
    appearance: auto;
  }
}

svg.lucide {
  flex: none;
}

::placeholder {
  color: var(--color-text-secondary);
}

:focus-visible {
  outline: 2px solid var(--color-text-accent);
  outline-offset: 2px;
}

[tabindex='-1']:focus-visible {
  outline: none;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

@media (prefers-reduced-motion: reduce) {
  *,
  *::before,
  *::after {
    animation: none !important;
    transition: none !important;
  }
}
