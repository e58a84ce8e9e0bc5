:root {
  color-scheme: dark;
  --page: #0f172a;
  --inset: #172033;
  --outline: #334155;
  --text: #f8fafc;
  --muted: #94a3b8;
  --accent: #38bdf8;
  --accent-fill: #18354a;
  --warning: #f59e0b;
  --warning-fill: #3b2a10;
}

* {
  box-sizing: border-box;
  margin: 0;
}

[hidden],
html[lang='en'] [data-language='zh-TW'],
html[lang='zh-TW'] [data-language='en'] {
  display: none;
}

html {
  background: var(--page);
}

body {
  display: flex;
  flex-direction: column;
  max-width: 440px;
  min-height: 100dvh;
  margin-inline: auto;
  padding: 12px 20px 24px;
  color: var(--text);
  font:
    1rem/1.5 system-ui,
    'PingFang TC',
    'Noto Sans TC',
    sans-serif;
}

header {
  display: flex;
  align-items: center;
  gap: 10px;
}
header strong {
  flex: 1;
  font-size: 1.0625rem;
  font-weight: 800;
}

main {
  margin-block: auto;
  padding-block: 48px 8vh;
  text-align: center;
}

h1 {
  margin-bottom: 10px;
  outline: none;
  font-size: 1.625rem;
  font-weight: 800;
  line-height: 1.25;
  text-wrap: balance;
}

section > p {
  color: var(--muted);
  font-size: 0.9375rem;
  text-wrap: pretty;
}

.emblem {
  display: grid;
  place-items: center;
  width: 84px;
  height: 84px;
  margin: 0 auto 44px;
  border: 1px solid var(--accent);
  border-radius: 50%;
  background: var(--accent-fill);
  box-shadow:
    0 0 0 12px #38bdf812,
    0 0 0 26px #38bdf808,
    0 0 72px #38bdf840;
}

.emblem svg {
  width: 40px;
  fill: none;
  stroke: var(--accent);
  stroke-width: 1.75;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.controls {
  display: flex;
  flex-direction: column;
  gap: 14px;
  margin-top: 28px;
}

button,
input {
  font: inherit;
}
button,
.button {
  cursor: pointer;
  -webkit-tap-highlight-color: transparent;
}
:is(button, .button):active {
  opacity: 0.74;
}
button:disabled {
  opacity: 0.55;
  cursor: progress;
}
:is(a, button, input):focus-visible {
  outline: 3px solid var(--accent);
  outline-offset: 2px;
}

.button {
  display: grid;
  place-items: center;
  width: 100%;
  min-height: 52px;
  padding: 8px 16px;
  border: 1px solid transparent;
  border-radius: 8px;
  background: none;
  color: var(--accent);
  font-weight: 800;
  text-decoration: none;
}

.primary {
  background: var(--accent);
  color: var(--page);
}
.secondary {
  border-color: var(--accent);
}
.link {
  min-height: 44px;
  font-size: 0.875rem;
  font-weight: 700;
}

#language-toggle {
  min-height: 44px;
  padding-inline: 16px;
  border: 1px solid var(--outline);
  border-radius: 999px;
  background: var(--inset);
  color: var(--muted);
  font-size: 0.8125rem;
  font-weight: 700;
}

.divider {
  display: flex;
  align-items: center;
  gap: 12px;
  margin-top: 6px;
  color: var(--muted);
  font-size: 0.8125rem;
}
.divider::before,
.divider::after {
  flex: 1;
  border-top: 1px solid var(--outline);
  content: '';
}

label {
  display: block;
  margin-bottom: 6px;
  color: var(--muted);
  font-size: 0.8125rem;
  font-weight: 700;
  text-align: start;
}

input {
  width: 100%;
  min-height: 52px;
  margin-bottom: 14px;
  padding-inline: 14px;
  border: 1px solid #64748b;
  border-radius: 8px;
  background: var(--inset);
  color: var(--text);
}

#code {
  font-size: 1.375rem;
  font-weight: 700;
  font-variant-numeric: tabular-nums;
  letter-spacing: 0.25em;
  text-align: center;
}

#recipient {
  margin-top: -16px;
  font-weight: 700;
  overflow-wrap: anywhere;
}

[data-error] {
  margin-bottom: 14px;
  padding: 10px 12px;
  border: 1px solid var(--warning);
  border-radius: 8px;
  background: var(--warning-fill);
  font-size: 0.875rem;
  text-align: start;
}

summary {
  padding-block: 13px;
  cursor: pointer;
}

details {
  color: var(--muted);
  font-size: 0.75rem;
  overflow-wrap: anywhere;
}
