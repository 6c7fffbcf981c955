html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  overscroll-behavior: none;
}

#root {
  display: flex;
}

/* A sheet's backdrop takes the focus on opening, and its ring would frame the whole map. */
[aria-modal] [data-testid='TouchableOpacity'] {
  outline: none;
}
