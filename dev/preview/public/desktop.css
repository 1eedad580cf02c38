@font-face {
  font-family: Inter;
  font-weight: 100 900;
  src: url('/inter.woff2') format('woff2');
}

body {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 40px;
  height: 100vh;
  margin: 0;
  background: #dfe5ee;
  color: #0f172a;
  font:
    13px/1.4 Inter,
    sans-serif;
}

iframe,
aside {
  height: min(844px, 100vh - 40px);
}

iframe {
  flex: none;
  width: 390px;
  border: 8px solid #0b1220;
  border-radius: 52px;
  background: #fafbfc;
  box-shadow: 0 24px 60px rgb(15 23 42 / 25%);
  color-scheme: light dark;
}

aside {
  width: 320px;
  overflow-y: auto;
}

section {
  display: grid;
  gap: 8px;
  margin-bottom: 12px;
  padding: 14px 16px;
  border-radius: 16px;
  background: #ffffff;
}

h2 {
  margin: 0;
  color: #5b6b82;
  font-size: 12px;
  letter-spacing: 0.04em;
  text-transform: uppercase;
}

p {
  margin: 0;
}

small {
  display: block;
  color: #5b6b82;
  font-weight: 400;
}

label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}

button,
select,
input {
  padding: 6px 10px;
  border: 1px solid #e2e8f0;
  border-radius: 10px;
  background: #fafbfc;
  color: inherit;
  font: inherit;
}

button {
  font-weight: 600;
  text-align: left;
  cursor: pointer;
}

button:hover {
  border-color: #2563eb;
}

output {
  font-size: 22px;
  font-weight: 700;
  letter-spacing: 0.12em;
}

[role='alert'] {
  color: #b91c1c;
}
