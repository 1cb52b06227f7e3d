@import '@fontsource-variable/inter';

/* The first name in react-native-web's system font stack. */
@font-face {
  font-family: '-apple-system';
  font-weight: 100 900;
  src: url('@fontsource-variable/inter/files/inter-latin-wght-normal.woff2');
}

/* The map's labels. */
@font-face {
  font-family: 'Inter Medium';
  font-weight: 500;
  src: url('@fontsource-variable/inter/files/inter-latin-wght-normal.woff2');
}

@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}
