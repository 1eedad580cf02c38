@font-face {
  font-family: Inter;
  font-weight: 100 900;
  src: url('/inter.woff2') format('woff2');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

* {
  scrollbar-width: none;
}

/* Inter stands in for the system font, so that screenshots do not depend on the machine. */
body *:not([style*='monospace']) {
  font-family: Inter, sans-serif !important;
}

/* A phone draws no focus ring around a text field. */
input:focus,
textarea:focus {
  outline: none;
}

.status-bar,
.home-bar {
  position: fixed;
  z-index: 10000;
  display: none;
  color: #0f172a;
  pointer-events: none;
}

.dark .status-bar,
.dark .home-bar {
  color: #f8fafc;
}

.framed .status-bar {
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: 50px;
  padding: 4px 26px 0 40px;
  font-size: 16px;
  font-weight: 600;
}

.offline .radios {
  opacity: 0.25;
}

.framed .home-bar {
  inset: auto 32% 8px;
  display: block;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}

/* safe-area-context measures env(safe-area-inset-*) as the padding of this hidden element. */
.framed body > div[style*='safe-area-inset-top'] {
  padding: 50px 0 28px !important;
}

/* react-native-web colors an active switch's thumb teal. On a phone it stays white. */
div:has(+ input[role='switch']:checked) {
  background-color: #ffffff !important;
}
