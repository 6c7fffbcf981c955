body {
  display: grid;
  place-items: center;
  height: 100vh;
  margin: 0;
  background: #434752;
  overscroll-behavior: none;
}

#root {
  display: flex;
  width: min(100vw, 227px);
  height: min(100vh, 227px);
  overflow: hidden;
  border-radius: 50%;
  background: #000;
}

#root.square {
  border-radius: 0;
}
