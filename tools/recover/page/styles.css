:root {
  --background: #f4f2ee;
  --surface: #fff;
  --outline: #827d74;
  --brand: #27388b;
  --brand-tint: #eceaf6;
  --danger: #b52f26;
  --danger-tint: #fdedeb;
  --success: #26704a;
  --success-tint: #e8f2ec;
}

@media screen and (prefers-color-scheme: dark) {
  :root {
    color-scheme: dark;
    --text: #f2efea;
    --muted: #a39e95;
    --border: #3a3733;
    --background: #0e0d0c;
    --surface: #1f1e1c;
    --brand: #8fa6f7;
    --brand-tint: #23264a;
    --danger: #f27a6d;
    --danger-tint: #44221d;
    --success: #62d092;
    --success-tint: #1b3a29;
  }
}

[hidden],
.notice:empty {
  display: none !important;
}
:focus-visible {
  outline: 2px solid var(--brand);
  outline-offset: 2px;
}

button,
input,
textarea {
  min-height: 44px;
  padding: 0 1.1em;
  border: 1px solid var(--outline);
  border-radius: 22px;
  background: var(--surface);
  color: inherit;
  font: inherit;
}
button {
  border-color: transparent;
  background: var(--brand-tint);
  color: var(--brand);
  font-weight: 600;
  cursor: pointer;
}
button:hover {
  filter: brightness(0.95);
}
button:disabled {
  opacity: 0.5;
  cursor: default;
}
button.filled,
button[aria-pressed='true'] {
  background: var(--text);
  color: var(--background);
}
dd button {
  min-height: 32px;
  padding: 0 0.9em;
}
::placeholder {
  color: var(--muted);
}
textarea {
  padding: 0.6em 0.8em;
  border-radius: 14px;
  font:
    1.3em/1.5 Menlo,
    Consolas,
    'DejaVu Sans Mono',
    monospace;
  text-transform: uppercase;
  resize: none;
}
textarea[aria-invalid='true'] {
  border-color: var(--danger);
  outline-color: var(--danger);
}
progress {
  width: 100%;
  accent-color: var(--brand);
}

.card {
  display: grid;
  gap: 0.75em;
}
.step {
  display: inline-block;
  width: 1.8em;
  margin-right: 0.4em;
  border-radius: 50%;
  background: var(--text);
  color: var(--background);
  font-size: 0.8em;
  line-height: 1.8em;
  text-align: center;
  vertical-align: 0.1em;
}
.actions,
nav {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.5em;
}
.centered {
  justify-content: center;
}
.notice {
  padding: 0.75em 1em;
  border-radius: 14px;
  background: var(--danger-tint);
  color: var(--danger);
}
.notice.success {
  background: var(--success-tint);
  color: var(--success);
  font-weight: 600;
}
.footnote {
  margin: 1em;
  text-align: center;
}
.failure {
  color: var(--danger);
}
nav {
  top: 0;
  z-index: 1;
  padding: 0.6em 0;
  background: var(--background);
}
nav input {
  flex: 1 1 7em;
  min-width: 0;
}
.switch {
  display: flex;
  border-radius: 22px;
  background: var(--surface);
}
.switch [aria-pressed='false'] {
  background: none;
  color: var(--text);
}

@media screen {
  html {
    background: var(--background);
  }
  .masthead {
    margin: 1em 0 1.2em;
  }
  .card,
  .report-section {
    margin: 0 0 0.75em;
    padding: 1.25em;
    border-radius: 16px;
    background: var(--surface);
  }
  .report-section {
    padding-bottom: 0.5em;
  }
  .entry {
    content-visibility: auto;
    contain-intrinsic-size: auto 8em;
  }
}

@media screen and (max-width: 36em) {
  body {
    padding: 1rem;
  }
  .actions button,
  nav button {
    flex: 1 1 auto;
  }
  .switch,
  nav input {
    flex-basis: 100%;
  }
}
@media screen and (min-width: 48em) {
  nav {
    position: sticky;
  }
}
@media print {
  nav,
  button {
    display: none;
  }
}
