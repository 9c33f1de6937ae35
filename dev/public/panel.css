@font-face {
  font-family: 'Instrument Sans';
  src: url('/vendor/InstrumentSans_400Regular.ttf');
}

@font-face {
  font-family: 'Instrument Sans';
  font-weight: 600;
  src: url('/vendor/InstrumentSans_600SemiBold.ttf');
}

* {
  box-sizing: border-box;
  margin: 0;
}

.page {
  --background: light-dark(#f4f2ee, #0e0d0c);
  --surface: light-dark(#ffffff, #1f1e1c);
  --fill: light-dark(#e9e5de, #2f2d2a);
  --muted: light-dark(#66625b, #a39e95);
  --brand: light-dark(#27388b, #8fa6f7);

  display: flex;
  height: 100vh;
  color: light-dark(#1c1b19, #f2efea);
  font:
    14px/1.35 'Instrument Sans',
    sans-serif;
}

main {
  position: relative;
  flex: 1;
  overflow: clip;
  background: light-dark(#e2ded6, #191817);
}

.devices {
  position: absolute;
  top: 50%;
  left: 50%;
  display: flex;
  gap: 40px;
  translate: -50% -50%;
}

.device {
  --screen-radius: 20px;

  padding: 11px;
  border-radius: calc(var(--screen-radius) + 11px);
  background: #0a0a0a;
  box-shadow:
    0 0 0 1.5px #55524d,
    0 24px 60px #0004;

  &[data-size='390'] {
    --screen-radius: 46px;
  }

  &[data-selected='true'] {
    outline: 3px solid var(--brand);
    outline-offset: 5px;
  }

  iframe {
    display: block;
    border: 0;
    border-radius: var(--screen-radius);
    background: var(--background);
  }
}

aside {
  width: 372px;
  padding: 0 20px 32px;
  overflow-y: auto;
  background: var(--background);

  header {
    position: sticky;
    top: 0;
    z-index: 1;
    padding: 20px 0 8px;
    background: var(--background);
  }

  h1 {
    font-size: 22px;
    font-weight: 600;
  }

  h2 {
    margin: 18px 4px 6px;
    font-size: 13px;
    font-weight: 600;
  }

  h2,
  p,
  output,
  small {
    color: var(--muted);
  }

  p {
    padding: 6px 0;
    font-size: 13px;
  }
}

button {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  font-size: 13px;
  cursor: pointer;

  &:active {
    opacity: 0.6;
  }
}

.card {
  padding: 6px 14px;
  border-radius: 14px;
  background: var(--surface);
}

.row {
  display: flex;
  min-height: 38px;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}

.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  padding: 6px 0;

  button {
    flex: 1 1 auto;
    height: 32px;
    padding: 0 12px;
    border-radius: 16px;
    background: var(--fill);
    font-weight: 600;

    &:hover {
      color: var(--brand);
    }
  }
}

.segments {
  display: flex;
  padding: 2px;
  border-radius: 16px;
  background: var(--fill);

  button {
    height: 26px;
    padding: 0 10px;
    border-radius: 13px;
  }

  [aria-pressed='true'] {
    background: var(--brand);
    color: var(--surface);
  }
}

.list {
  max-height: 240px;
  overflow-y: auto;

  button {
    display: grid;
    width: 100%;
    padding: 8px 0;
    overflow-wrap: anywhere;
    text-align: left;
  }

  button + button {
    border-top: 1px solid var(--fill);
  }
}

[role='switch'] {
  width: 38px;
  height: 22px;
  border-radius: 11px;
  appearance: none;
  background: radial-gradient(circle, var(--surface) 8px, transparent 9px) left / 22px no-repeat
    light-dark(#a8a399, #7a756d);
  cursor: pointer;
  transition: background 140ms;

  &:checked {
    background-color: var(--brand);
    background-position: right;
  }
}

summary {
  padding: 8px 0;
  cursor: pointer;
}

code {
  display: block;
  padding: 4px 0;
  font-weight: 600;
  overflow-wrap: anywhere;
  user-select: all;
}
