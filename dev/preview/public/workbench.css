.workbench {
  color-scheme: light dark;
  flex: 1;
  overflow: auto;
  padding: 10px 24px 24px;
  background: light-dark(#e2e5ea, #05080e);
  color: light-dark(#111827, #f3f5f8);
  font:
    14px/20px Inter_400Regular,
    sans-serif;

  h1,
  h2,
  button {
    margin: 0;
    font:
      17px/24px Inter_600SemiBold,
      sans-serif;
  }
  h2 {
    text-transform: capitalize;
  }
  p,
  small,
  label {
    margin: 0;
    color: light-dark(#4f5868, #a3adbd);
    font-family: Inter_400Regular, sans-serif;
  }
  header {
    display: flex;
    flex-wrap: wrap;
    gap: 8px 24px;
    align-items: center;
    justify-content: space-between;
    max-width: 1221px;
    margin: 0 auto 8px;
  }
  output {
    max-width: 600px;
    padding: 5px 14px;
    border-radius: 14px;
    background: light-dark(#fff, #171e2b);
  }
  main {
    display: flex;
    flex-wrap: wrap;
    gap: 24px;
    justify-content: center;
  }
  section {
    display: grid;
    gap: 8px;
    align-content: start;
    justify-items: center;
  }
  hgroup {
    display: flex;
    align-items: baseline;
    justify-content: space-between;
    justify-self: stretch;
    padding: 0 12px;
  }
  hgroup p {
    color: light-dark(#1757cf, #7fb0ff);
    font-family: Inter_600SemiBold, sans-serif;
  }
  iframe {
    width: 375px;
    height: clamp(640px, 100vh - 148px, 844px);
    border: 8px solid light-dark(#111827, #293243);
    border-radius: 40px;
    background: light-dark(#f5f6f8, #0c111b);
  }
  .tablet {
    order: -1;
  }
  .tablet iframe {
    width: 1205px;
  }
  .buttons {
    display: flex;
    grid-column: 1 / -1;
    gap: 8px;
  }
  .controls {
    display: grid;
    grid-template-columns: repeat(3, 120px);
    gap: 8px;
  }
  .controls p {
    grid-column: 1 / -1;
    overflow-wrap: anywhere;
  }
  .select {
    display: grid;
    font-size: 12px;
  }
  button,
  select {
    flex-grow: 1;
    height: 34px;
    padding: 0 8px;
    border: 0;
    border-radius: 10px;
    background: light-dark(#fff, #171e2b);
    color: light-dark(#111827, #f3f5f8);
    font-size: 13px;
    cursor: pointer;
  }
  select {
    width: 120px;
    font-family: inherit;
  }
  button[aria-pressed='true'] {
    background: light-dark(#9a4a06, #f8be5c);
    color: light-dark(#fff, #0c111b);
  }
}
