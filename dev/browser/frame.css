:root {
  color-scheme: light dark;
}

body {
  background: light-dark(#f8f3ea, #191512);
}

[id^='dev-'] {
  position: fixed;
  box-sizing: border-box;
  padding: 16px;
  color: light-dark(#2a231c, #f4ede1);
  background: light-dark(#fff, #322a23);
  font:
    14px/1.4 Figtree_400Regular,
    system-ui,
    sans-serif;
}

[id^='dev-'] p {
  margin: 0;
}

[id^='dev-'] button,
[id^='dev-'] select {
  min-height: 32px;
  margin: 4px 4px 0 0;
  padding: 0 10px;
  border: 1px solid #978873;
  border-radius: 10px;
  color: inherit;
  background: light-dark(#f8f3ea, #251f1a);
  font: inherit;
}

#dev-banner {
  z-index: 10000;
  top: 8px;
  left: 50%;
  width: min(374px, 100% - 16px);
  translate: -50%;
  border-radius: 20px;
  box-shadow: 0 8px 28px #0005;
  pointer-events: none;
}

#dev-banner button {
  pointer-events: auto;
}

#dev-other-tab {
  inset: 0;
  display: grid;
  place-items: center;
  font-size: 18px;
  text-align: center;
}

#dev-panel {
  display: none;
}

/* A wide window gets a phone frame, with the panel beside it. Sheets are children of the body too. */
@media (min-width: 1040px) {
  body {
    --height: min(844px, 100vh - 48px);
    --top: calc(50% - var(--height) / 2);
    background: light-dark(#e9dfcd, #0f0c0a);
  }

  body > div,
  body > #root {
    position: fixed;
    top: var(--top);
    left: calc(50% - 195px);
    width: 390px;
    height: var(--height);
    border-radius: 32px;
    contain: paint;
  }

  body > div:empty {
    display: none;
  }

  body > #root {
    box-shadow:
      0 0 0 10px #2a231c,
      0 0 0 11px #66533b,
      0 24px 70px #0006;
  }

  #dev-banner {
    top: calc(var(--top) + 8px);
  }

  #dev-panel {
    display: grid;
    gap: 8px;
    top: var(--top);
    left: calc(50% + 225px);
    width: 288px;
    max-height: var(--height);
    overflow: auto;
    border-radius: 20px;
  }

  #dev-panel label {
    display: grid;
    grid-template-columns: 1fr 1fr;
    align-items: center;
  }

  #dev-panel ul {
    display: grid;
    gap: 8px;
    margin: 8px 0;
    padding-left: 16px;
    white-space: pre-line;
  }

  #dev-panel ul:empty::after {
    content: 'Nothing.';
  }
}
