* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  gap: 24px;
  max-width: 480px;
  min-height: 100dvh;
  margin: auto;
  padding: 16px;
  background: #2b2b2b;
  color: #f3efe0;
  color-scheme: dark;
  font:
    1rem/1.5 'Plus Jakarta Sans',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

header {
  color: #4fdca8;
  font-size: 1.25rem;
  font-weight: 700;
}

main,
footer {
  display: grid;
  align-content: start;
  gap: 12px;
}

main {
  flex: 1;
}

h1 {
  font-size: 1.5rem;
  line-height: 1.3;
}

.secondary,
dt {
  color: #b5b2a7;
  font-size: 0.875rem;
}

.status,
dl {
  padding: 16px;
  border-radius: 12px;
  background: #222222;
}

.status {
  display: flex;
  align-items: center;
  gap: 12px;
  font-size: 1.125rem;
  font-weight: 600;
}

.status svg {
  flex: none;
  width: 28px;
  fill: none;
  stroke: currentcolor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.clean {
  color: #4fdca8;
}

.needs_attention {
  color: #f2be55;
}

.dirty {
  color: #ff8f8f;
}

dl {
  display: grid;
  gap: 12px;
}

.button {
  padding: 14px;
  border-radius: 12px;
  background: #25c088;
  color: #121212;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
}

nav {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 8px;
}

nav a {
  padding: 11px 4px;
  border: 1px solid #3d3d3d;
  border-radius: 12px;
  color: inherit;
  text-align: center;
  text-decoration: none;
}

nav a[aria-current='true'] {
  border-color: #25c088;
  background: #23443a;
}
