:root {
  --background: #2b2b2b;
  --surface: #222222;
  --surface-selected: #23443a;
  --text: #f3efe0;
  --text-secondary: #b5b2a7;
  --accent: #25c088;
  --text-accent: #4fdca8;
  --radius: 12px;
  background: var(--background);
  color: var(--text);
  color-scheme: dark;
  font:
    1rem/1.6 'Plus Jakarta Sans',
    system-ui,
    sans-serif;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: grid;
  grid-template-rows: auto 1fr auto;
  gap: 24px;
  max-width: 640px;
  min-height: 100dvh;
  margin: auto;
  padding: 16px;
  overflow-wrap: anywhere;
}

header,
nav {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}

header strong {
  color: var(--text-accent);
  font-size: 1.25rem;
}

main,
form,
footer,
ul {
  display: grid;
  align-content: start;
  gap: 12px;
}

h1 {
  font-size: 1.5rem;
  line-height: 1.3;
}

h2 {
  margin-top: 12px;
  font-size: 1.125rem;
}

a {
  color: var(--text-accent);
}

nav a {
  padding: 9px 16px;
  border: 1px solid #3d3d3d;
  border-radius: var(--radius);
  color: inherit;
  text-decoration: none;
}

nav a[aria-current='true'] {
  border-color: var(--accent);
  background: var(--surface-selected);
}

dl,
ul,
form {
  padding: 16px;
  border-radius: var(--radius);
  background: var(--surface);
}

li {
  margin-left: 20px;
}

li::marker {
  color: var(--accent);
}

dt,
label {
  font-weight: 600;
}

dd + dt {
  margin-top: 12px;
}

dd,
footer {
  color: var(--text-secondary);
}

footer {
  font-size: 0.875rem;
}

input {
  width: 100%;
  padding: 12px;
  border: 1px solid #85847e;
  border-radius: var(--radius);
  background: var(--background);
  color: inherit;
  font: inherit;
}

form > a {
  padding: 10px;
  text-align: center;
}

#error {
  color: #ff8f8f;
}

.button {
  padding: 14px;
  border: 0;
  border-radius: var(--radius);
  background: var(--accent);
  color: #121212;
  font: inherit;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button:active {
  opacity: 0.8;
}

.danger {
  background: #c02525;
  color: #ffffff;
}
