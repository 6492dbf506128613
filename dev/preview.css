@font-face {
  font-family: Inter;
  font-weight: 500;
  src: url('../assets/fonts/Inter-Medium.ttf');
}

@font-face {
  font-family: Inter;
  font-weight: 600;
  src: url('../assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: Inter;
  font-weight: 700;
  src: url('../assets/fonts/Inter-Bold.ttf');
}

@font-face {
  font-family: lucide;
  src: url('../assets/fonts/lucide.ttf');
}

html,
body,
#root {
  display: flex;
  flex: 1;
  height: 100%;
  min-width: 0;
  overflow: hidden;
  overscroll-behavior: none;
  user-select: none;
  -webkit-font-smoothing: antialiased;
}

@media (prefers-color-scheme: dark) {
  html {
    background: #161412;
  }
}

* {
  scrollbar-width: none;
}

input,
textarea,
[role='dialog'] {
  outline: none;
}

/* A phone never shrinks an icon in a row. */
svg {
  flex-shrink: 0;
}

/* A multiline TextInput grows with its text on a phone. */
textarea {
  field-sizing: content;
}
