/* A page cannot set env(safe-area-inset-*), so the simulated insets replace any padding that is taken from them. */
[style*='env(safe-area-inset-top)'] {
  padding: var(--phone-insets) !important;
}

/* A phone's scroll indicators take no width, and dragging selects no text. */
* {
  scrollbar-width: none;
}

body {
  user-select: none;
}

.native-view,
.native-view > canvas {
  position: absolute;
  width: 100%;
  height: 100%;
  pointer-events: none;
}

/* A phone draws no focus ring around a text field. */
input,
textarea {
  outline: none;
}

/* A textarea has one font. The text under it is made bold with an outline, so that both wrap at the same words. */
[data-styled-text] span[style*='font-'] {
  font: inherit !important;
  -webkit-text-stroke: 0.7px;
}
