.preview-page {
  --page: #d9d7e0;
  --panel: #fcf8ff;
  --control: #f0ecf6;
  --changed: #ffe2b8;
  --text: #1c1b20;
  --secondary-text: #47464f;
  --accent: #5145cd;

  display: flex;
  flex: 1;
  min-width: 0;
  background: var(--page);
  color: var(--text);
  font:
    12px/16px Inter-Regular,
    sans-serif;

  @media (prefers-color-scheme: dark) {
    --page: #34333c;
    --panel: #131318;
    --control: #26252d;
    --changed: #4a3200;
    --text: #e5e1e9;
    --secondary-text: #c8c5d0;
    --accent: #c6c0ff;
  }

  & main {
    display: flex;
    flex: 1;
    gap: 56px;
    align-items: center;
    justify-content: safe center;
    overflow: auto;
  }

  & .phone {
    display: grid;
    gap: 22px;
    justify-items: center;
    padding-top: 10px;
  }

  & .screen {
    position: relative;
    display: flex;
    flex-direction: column;
    overflow: hidden;
    background: #000;
    box-shadow:
      0 0 0 8px #0b0b0e,
      0 0 0 10px #5b5966;
    transform-origin: top left;
  }

  & iframe {
    flex: 1;
    min-height: 0;
    border: 0;
  }

  & .keyboard {
    display: grid;
    place-items: center;
    height: min(45%, 336px);
    background: var(--page);
    color: var(--secondary-text);
  }

  & .screen-cover {
    position: absolute;
    inset: 0;
    display: grid;
    place-items: center;
    background: #1b1263;
    color: #e4dfff;
    font-size: 18px;
  }

  & .phone-actions {
    display: flex;
    gap: 6px;
  }

  & aside {
    box-sizing: border-box;
    width: 372px;
    padding: 0 20px;
    overflow-y: auto;
    background: var(--panel);
    color-scheme: light dark;
    scrollbar-width: thin;
  }

  & h1 {
    margin: 20px 0 4px;
    font:
      20px/28px Inter-SemiBold,
      sans-serif;
  }

  & p {
    margin: 0 0 16px;
    color: var(--secondary-text);
  }

  & details {
    border-top: 1px solid var(--page);
  }

  & details[open] {
    padding-bottom: 12px;
  }

  & summary {
    padding: 12px 0;
    font:
      13px/18px Inter-SemiBold,
      sans-serif;
    cursor: pointer;
  }

  & .row {
    display: grid;
    grid-template-columns: 96px;
    grid-auto-columns: minmax(0, 1fr);
    grid-auto-flow: column;
    gap: 6px;
    align-items: center;
    min-height: 32px;
  }

  & .column-titles {
    min-height: 20px;
    color: var(--secondary-text);
  }

  & button,
  & select {
    height: 28px;
    padding: 0 8px;
    border: 0;
    border-radius: 8px;
    background: var(--control);
    color: inherit;
    font: inherit;
    white-space: nowrap;
    cursor: pointer;
  }

  & button,
  & a {
    color: var(--accent);
    font-family: Inter-SemiBold, sans-serif;
  }

  & button:active,
  & button:disabled {
    opacity: 0.5;
  }

  & select.changed {
    background: var(--changed);
  }

  & input {
    width: 16px;
    height: 16px;
    margin: 0;
    accent-color: var(--accent);
  }

  & .gallery {
    height: 84px;
    margin: 0;
    padding: 0 10px;
    overflow-y: auto;
    border-radius: 8px;
    background: var(--control);
    scrollbar-width: thin;
  }

  & .gallery:empty::after {
    display: grid;
    place-items: center;
    height: 100%;
    color: var(--secondary-text);
    content: 'Recordings and photos appear here.';
  }

  & li {
    display: flex;
    justify-content: space-between;
    padding: 6px 0;
  }

  & small {
    color: var(--secondary-text);
    font: inherit;
    font-variant-numeric: tabular-nums;
  }
}
