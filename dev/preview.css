/* Without this, a touch on the handle scrolls the page instead of dragging the row. */
[data-testid='drag-handle'] {
  touch-action: none !important;
}

/* The hidden toast rests below the window, and must not make the page scrollable. */
#root {
  overflow: clip;
}
