:root {
  color-scheme: light dark;
  accent-color: var(--primary);
}

body {
  margin: 0;
  background: var(--surfaceVariant);
  color: var(--text);
  font: 14px/20px 'Geist-Regular';
}

main {
  display: flex;
  height: 100vh;
  align-items: center;
  justify-content: center;
  gap: 40px;
  padding: 0 24px;
}

aside {
  box-sizing: border-box;
  flex: 0 1 640px;
  max-height: 100%;
  overflow-y: auto;
  padding: 16px 0;
}

h1,
h2 {
  margin: 0;
  font-family: 'SourceSerif4-Bold';
  font-weight: normal;
}

h1 {
  font-size: 30px;
  line-height: 36px;
}

h2 {
  padding: 12px 0 6px;
  color: var(--textMuted);
  font-size: 12px;
  letter-spacing: 1.3px;
  text-transform: uppercase;
}

p {
  margin: 4px 0;
  color: var(--textMuted);
}

code {
  padding: 2px 6px;
  border-radius: 4px;
  background: var(--warning);
  color: var(--onWarning);
  font-family: 'GeistMono-Regular';
}

label {
  display: flex;
  min-height: 32px;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}

header label {
  justify-content: flex-start;
}

select,
button {
  padding: 3px 8px;
  border: 1px solid var(--outline);
  border-radius: 4px;
  background: var(--background);
  color: inherit;
  font: inherit;
  cursor: pointer;
}

select,
input[type='range'] {
  width: 156px;
  margin: 0;
}

section {
  break-inside: avoid;
}

.panels {
  columns: 290px;
  column-gap: 16px;
}

.panel {
  padding: 8px 14px;
  border: 2px solid var(--outline);
  border-radius: 12px;
  background: var(--surface);
}

.buttons {
  display: grid;
  grid-auto-flow: column;
  gap: 8px;
  padding: 6px 0;
}

.notification {
  display: grid;
  width: 100%;
  margin: 6px 0;
  border-color: var(--divider);
  text-align: left;
}

.notification strong {
  font-family: 'Geist-SemiBold';
  font-weight: normal;
}

.bezel {
  flex: none;
  overflow: clip;
  border: 8px solid var(--outline);
}

.display {
  position: relative;
  transform-origin: top left;
}

iframe {
  width: 100%;
  height: 100%;
  border: 0;
}

.status-bar {
  position: absolute;
  top: 0;
  left: 36px;
  display: flex;
  align-items: center;
  font-family: 'Geist-SemiBold';
  pointer-events: none;
}

.home-indicator {
  position: absolute;
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: var(--text);
  pointer-events: none;
}
