/* Frames the app like a phone in a desktop browser window. */
body {
  background: #1a1a1a;
  color-scheme: dark;
}

#root {
  max-width: 430px;
  margin: 0 auto;
  overflow: hidden;
}

* {
  scrollbar-width: none;
}

/* Inputs draw their own focus border. */
input:focus,
textarea:focus {
  outline: none;
}

::selection {
  background: #239e4566;
}
