/*
 * A browser scrolls even an `overflow: hidden` element to reveal the focused control, which
 * displaces a sheet that is still sliding in. A phone never scrolls such a view.
 */
div:has([role='dialog']) {
  overflow: clip !important;
}
