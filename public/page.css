/* The app sets these from its theme. The values here last until it has loaded. */
:root {
  color-scheme: light dark;
  --ground: light-dark(#ecf0f1, #101010);
  --accent: light-dark(#1d6787, #70c1b3);
  --scrollbar: light-dark(#a9b3b7, #404040);
}

html,
body,
#__next {
  height: 100%;
  margin: 0;
  overflow: hidden;
  overscroll-behavior: none;
  background: var(--ground);
  -webkit-tap-highlight-color: transparent;
}

#__next {
  display: flex;
}

::selection {
  color: light-dark(#222222, #fafafa);
  background: light-dark(#b9d8e6, #404040);
}

* {
  scrollbar-color: var(--scrollbar) transparent;
  scrollbar-width: thin;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: -2px;
}

[tabindex='-1']:focus-visible {
  outline: none;
}

/* Outside the tile, where the picture cannot cover it. */
[data-testid='tile']:focus-visible {
  outline-offset: 2px;
}
