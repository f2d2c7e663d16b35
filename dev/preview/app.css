@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

/* react-native-web's system font stack starts with this name. Inter is close to the phones' fonts. */
@font-face {
  font-family: 'Segoe UI';
  font-weight: 100 900;
  src: url('@fontsource-variable/inter/files/inter-latin-wght-normal.woff2');
}

html,
body,
#root {
  display: flex;
  flex-direction: column;
  height: 100%;
  margin: 0;
  overflow: hidden;
}

svg text {
  font-family: 'Segoe UI';
}

* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}
