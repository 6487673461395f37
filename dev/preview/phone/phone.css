html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  user-select: none;
}

/* A phone's scroll indicators take no room. */
* {
  scrollbar-width: none;
}

/* Yoga, unlike CSS, lets text shrink below its longest word. */
div[dir='auto'] {
  min-width: 0;
}

/* Focusing an input in a sheet that is still sliding in would scroll the sheet's wrapper. */
[data-vaul-detached-wrapper] {
  overflow: clip !important;
}
