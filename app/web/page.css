@font-face {
  font-family: Inter-Regular;
  src: url('inter-font/ttf/Inter-Regular.ttf');
  font-display: swap;
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('inter-font/ttf/Inter-SemiBold.ttf');
  font-display: swap;
}
@font-face {
  font-family: Inter-Bold;
  src: url('inter-font/ttf/Inter-Bold.ttf');
  font-display: swap;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #1a1a1a;
}

#root {
  display: flex;
}
