@import '../fonts.css';

:root {
  --card: #1e1e1e;
  --control: #2e2e2e;
  --text-secondary: #b5b2a7;
  --accent: #25c088;
  color-scheme: dark;
  color: #f3efe0;
  background: #121212;
  font:
    13px/1.4 PlusJakartaSans-Regular,
    sans-serif;
}

body,
h1,
h2,
h3,
p {
  margin: 0;
}

main {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 32px;
  padding: 20px;
}

iframe {
  max-height: calc(100vh - 56px);
  border: 8px solid #000;
  border-radius: 44px;
  outline: 1px solid #3d3d3d;
  background: #2b2b2b;
}

.panel {
  flex: 1 1 340px;
  max-width: 760px;
  max-height: calc(100vh - 40px);
  overflow-y: auto;
}

h1,
h2,
h3,
strong {
  font-family: PlusJakartaSans-SemiBold, sans-serif;
  font-weight: normal;
}

h1 {
  font-size: 20px;
}

h2 {
  display: flex;
  align-items: center;
  gap: 8px;
  font-size: 14px;
}

h2 svg {
  color: var(--accent);
}

h3 {
  font-size: 12px;
}

p,
.entry span {
  color: var(--text-secondary);
  font-size: 12px;
}

[role='alert'] {
  color: #ff8f8f;
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(330px, 1fr));
  align-items: start;
  gap: 12px;
  margin-top: 12px;
}

.column {
  display: grid;
  gap: 12px;
}

.card {
  display: grid;
  gap: 8px;
  padding: 14px 16px;
  border-radius: 12px;
  background: var(--card);
}

.grid {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 6px;
}

.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}

button,
select,
input:not([type]),
.entry,
::file-selector-button {
  box-sizing: border-box;
  padding: 5px 10px;
  border: 1px solid transparent;
  border-radius: 8px;
  background: var(--control);
  color: inherit;
  font: inherit;
}

.row select,
.row input:not([type]) {
  width: 168px;
}

[type='file'] {
  width: 220px;
  font: inherit;
}

button:enabled:hover {
  border-color: var(--accent);
  background: #23443a;
  cursor: pointer;
}

button:disabled {
  opacity: 0.5;
}

:focus-visible {
  outline: 2px solid var(--accent);
}

[role='switch'] {
  width: 38px;
  height: 22px;
  margin: 0;
  border-radius: 11px;
  appearance: none;
  background: radial-gradient(circle, #f3efe0 7px, transparent 8px) left / 22px
    no-repeat #555;
  cursor: pointer;
  transition: background 150ms;
}

[role='switch']:checked {
  background-color: var(--accent);
  background-position: right;
}

ul {
  display: grid;
  gap: 6px;
  max-height: 160px;
  margin: 0;
  padding: 0;
  overflow-y: auto;
  list-style: none;
}

.entry {
  display: grid;
  width: 100%;
  overflow-wrap: anywhere;
  text-align: left;
}
