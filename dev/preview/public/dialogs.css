/* Stand-ins for the views that the operating system draws. */

:root {
  --system-surface: #ffffff;
  --system-fill: #f1f5f9;
  --system-text: #0f172a;
  --system-secondary: #5b6b82;
  --system-tint: #2563eb;
  --system-destructive: #b91c1c;
}

:root.dark {
  --system-surface: #1e293b;
  --system-fill: #2b3a50;
  --system-text: #f8fafc;
  --system-secondary: #a3b1c6;
  --system-tint: #7cb5fb;
  --system-destructive: #fca5a5;
  color-scheme: dark;
}

.system-dialog {
  box-sizing: border-box;
  width: min(340px, 100vw - 24px);
  max-width: none;
  margin: auto;
  padding: 20px;
  border: 0;
  border-radius: 24px;
  background: var(--system-surface);
  color: var(--system-text);
  font-size: 15px;
  line-height: 1.4;
}

.system-dialog::backdrop {
  background: rgb(2 6 23 / 50%);
}

.system-dialog h2 {
  margin: 0;
  font-size: 17px;
  font-weight: 600;
}

.system-dialog p {
  margin: 6px 0 0;
  color: var(--system-secondary);
}

.system-dialog button,
.system-dialog input {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  outline: none;
}

.system-dialog button {
  padding: 0;
  cursor: pointer;
}

.system-dialog button:disabled {
  opacity: 0.3;
  cursor: default;
}

.system-dialog footer {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-top: 18px;
}

.system-dialog footer button {
  flex: 1 0 40%;
  min-height: 46px;
  padding: 0 14px;
  border-radius: 23px;
  background: var(--system-fill);
  font-weight: 600;
  white-space: nowrap;
}

.system-dialog footer .confirm,
.system-dialog [aria-pressed='true'] {
  background: var(--system-tint);
  color: var(--system-surface);
}

.system-dialog footer .destructive {
  color: var(--system-destructive);
}

.system-dialog input {
  box-sizing: border-box;
  width: 100%;
  margin-top: 12px;
  padding: 10px 12px;
  border-radius: 12px;
  background: var(--system-fill);
}

.system-dialog input::-webkit-calendar-picker-indicator {
  display: none;
}

.calendar-header {
  display: flex;
  align-items: center;
  margin-top: 8px;
  font-weight: 600;
}

.calendar-header span {
  flex: 1;
}

.calendar-header button {
  width: 44px;
  height: 44px;
  color: var(--system-tint);
  font-size: 26px;
}

.calendar-grid {
  display: grid;
  grid-template-columns: repeat(7, 1fr);
  text-align: center;
}

.calendar-grid span {
  padding-bottom: 6px;
  color: var(--system-secondary);
  font-size: 12px;
  font-weight: 600;
}

.calendar-grid button {
  aspect-ratio: 1;
  border-radius: 50%;
}

.web-page {
  flex: 1;
  padding: 20px;
  background: var(--system-surface);
  color: var(--system-text);
}

.web-page svg {
  width: 100%;
  border-radius: 16px;
  background: var(--system-fill);
  color: var(--system-secondary);
}

.web-page h2 {
  margin: 16px 0 4px;
  font-size: 22px;
  font-weight: 700;
  overflow-wrap: anywhere;
}

.web-page p {
  margin: 0 0 8px;
  color: var(--system-secondary);
  font-size: 14px;
  overflow-wrap: anywhere;
}
