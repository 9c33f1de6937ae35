:root {
  color-scheme: light dark;
  --inset-top: 0px;
  --inset-bottom: 0px;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

body {
  background: light-dark(#f4f2ee, #0e0d0c);
}

#root {
  display: flex;
}

#root:empty::before {
  content: 'Starting the preview…';
  margin: auto;
  color: light-dark(#66625b, #a39e95);
  font:
    15px system-ui,
    sans-serif;
}

/* A phone draws neither scroll bars that take up space nor a focus ring around a text field. */
* {
  scrollbar-width: none;
}

/* The system draws its focus ring above a card, which here would clip it. */
#root :focus-visible {
  outline-offset: -2px;
}

#root :is(input, textarea) {
  outline: none;
}

/* react-native-safe-area-context reads the insets from the padding of this element. */
[data-system-bars] body > div[style*='safe-area-inset-top'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

[data-system-bars] {
  --inset-top: 47px;
  --inset-bottom: 34px;

  @media (max-width: 359px) {
    --inset-top: 20px;
    --inset-bottom: 0px;
  }

  @media (min-width: 768px) {
    --inset-top: 24px;
    --inset-bottom: 20px;
  }
}

#system-bars {
  display: none;
  position: fixed;
  inset: 0 0 auto;
  z-index: 2147483647;
  height: var(--inset-top);
  padding: 0 26px 0 34px;
  align-items: center;
  justify-content: space-between;
  color: white;
  font:
    600 15px system-ui,
    sans-serif;
  mix-blend-mode: difference;
  pointer-events: none;

  [data-system-bars] & {
    display: flex;
  }

  &::before {
    content: attr(data-time);
  }

  &::after {
    content: '';
    position: fixed;
    bottom: 8px;
    left: calc(50% - 67px);
    width: 134px;
    height: min(5px, var(--inset-bottom));
    border-radius: 3px;
    background: white;
  }
}

.native-view {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  border: 0;
  object-fit: contain;
}

.camera-view {
  background: radial-gradient(circle at 50% 45%, #45423d, #151413);
  cursor: pointer;

  &[data-torch='true'] {
    filter: brightness(1.4);
  }

  img {
    width: 70%;
    height: 100%;
    margin: 0 15%;
    object-fit: contain;
  }
}

.date-picker {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  padding: 8px 0;

  > * {
    min-height: 44px;
    box-sizing: border-box;
    padding: 0 16px;
    border: 1px solid currentColor;
    border-radius: 12px;
    background: none;
    font:
      16px system-ui,
      sans-serif;
  }

  input {
    flex: 1;
  }

  button {
    color: inherit;
    font-weight: 600;
  }
}

.system-dialog {
  width: 240px;
  padding: 20px;
  border: 0;
  border-radius: 20px;
  font:
    15px/1.4 system-ui,
    sans-serif;
  text-align: center;

  &::backdrop {
    background: #0008;
  }

  p {
    margin: 0;
  }

  button {
    width: 100%;
    min-height: 44px;
    margin-top: 12px;
    border: 0;
    border-radius: 22px;
    background: light-dark(#e9e5de, #2a2826);
    font: inherit;
    font-weight: 600;
  }
}

/* A phone keeps covered screens laid out. React Navigation's web stack removes them from the
   layout, which collapses a virtualised list and loses its scroll position. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
