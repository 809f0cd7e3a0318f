/* The desk's tokens, type and controls. */

@font-face {
  font-family: Inter;
  src: url(regular.ttf);
  font-display: swap;
}
@font-face {
  font-family: Inter;
  font-style: italic;
  src: url(italic.ttf);
  font-display: swap;
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  src: url(strong.ttf);
  font-display: swap;
}
@font-face {
  font-family: Inter;
  font-style: italic;
  font-weight: 600;
  src: url(strongItalic.ttf);
  font-display: swap;
}

:root {
  --accent: #1b5fd6;
  --tint: #e8f3ff;
  --ink: #0c1b33;
  --muted: #5b6472;
  --page: #eceff1;
  --surface: #fff;
  --line: 1px solid #e2e4e8;
  --danger: #b3300b;
  --pending: #ef6c00;
  --target: 48px;
  --gutter: max(16px, (100% - 1200px) / 2);
}

.good {
  background: #e8f5e9;
  color: #1b5e20;
}
.warning {
  background: #fff8e1;
  color: #9a4a00;
}
.bad {
  background: #fbe9e7;
  color: var(--danger);
  --muted: var(--danger);
}
.info {
  background: var(--tint);
  color: var(--accent);
}
.plain {
  background: var(--page);
  color: #455a64;
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}
body {
  background: var(--page);
  color: var(--ink);
  font:
    0.9375rem/1.45 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
h1 {
  font-size: 1.75rem;
  line-height: 1.2;
  letter-spacing: -0.02em;
}
h1,
h2,
strong {
  font-weight: 600;
}
a {
  color: var(--accent);
}
li {
  list-style: none;
}
button,
input,
textarea {
  color: inherit;
  font: inherit;
}
button {
  min-height: var(--target);
  border: 0;
  background: none;
  font-weight: 600;
  cursor: pointer;
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

.muted {
  color: var(--muted);
  font-size: 0.8125rem;
}
.kicker {
  color: var(--muted);
  font-size: 0.75rem;
  font-weight: 600;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}
.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 16px;
}
.heading {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 12px 24px;
}
:where(.card) {
  padding: 16px;
  border: var(--line);
  border-radius: 12px;
  background: var(--surface);
}
.notice {
  padding: 12px 16px;
  border-left: 3px solid;
  border-radius: 8px;
}
.chip {
  display: inline-block;
  padding: 1px 8px;
  border: 1px solid color-mix(in srgb, currentColor 25%, transparent);
  border-radius: 6px;
  font-size: 0.75rem;
  font-weight: 600;
}

.button {
  display: inline-grid;
  place-items: center;
  min-height: var(--target);
  padding: 0 16px;
  border: var(--line);
  border-radius: 8px;
  background: var(--surface);
  font-weight: 600;
  text-decoration: none;
  white-space: nowrap;
}
.button:hover {
  filter: brightness(0.95);
}
.button:active {
  filter: brightness(0.88);
}
.button.primary {
  border-color: var(--accent);
  background: var(--accent);
  color: var(--surface);
}
.button.danger {
  color: var(--danger);
}
.button-pair {
  display: flex;
  gap: 8px;
}
.button-pair > * {
  flex: 1;
}
.link {
  display: inline-grid;
  align-items: center;
  min-height: var(--target);
  font-weight: 600;
  text-decoration: none;
}

.field {
  display: grid;
  gap: 6px;
}
.field label {
  font-size: 0.8125rem;
  font-weight: 600;
}
.field :is(input, textarea) {
  width: 100%;
  min-height: var(--target);
  padding: 12px;
  border: 1px solid #8a93a0;
  border-radius: 8px;
  font-size: 1rem;
  resize: vertical;
}
.field [aria-invalid][name] {
  border-color: var(--danger);
  outline-color: var(--danger);
}
.field .error {
  color: var(--danger);
  font-size: 0.8125rem;
}
