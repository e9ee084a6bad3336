/* Frames the app at phone width. The transform also confines fixed-position modals to the frame. */
html {
  background: #ced8d2;
}
html body {
  max-width: 390px;
  margin: 0 auto;
  transform: translateZ(0);
}

/* The remaining rules remove browser styling that a phone does not have. */
* {
  scrollbar-width: none;
}
input:focus,
[aria-hidden='true']:focus {
  outline: none;
}
div:has(+ input[role='switch']) {
  background-color: #fff !important;
}
