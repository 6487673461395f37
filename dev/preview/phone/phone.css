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
