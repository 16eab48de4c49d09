@font-face {
  font-family: Onest-Regular;
  src: url('../src/assets/fonts/Onest-Regular.ttf');
}
@font-face {
  font-family: Onest-Medium;
  src: url('../src/assets/fonts/Onest-Medium.ttf');
}
@font-face {
  font-family: Onest-SemiBold;
  src: url('../src/assets/fonts/Onest-SemiBold.ttf');
}
@font-face {
  font-family: Onest-Bold;
  src: url('../src/assets/fonts/Onest-Bold.ttf');
}
@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

#root {
  display: flex;
  height: 100dvh;
  overflow: hidden;
}

/* Phones overlay their scroll bars and draw no outline around a focused field. */
* {
  scrollbar-width: none;
}
input,
textarea {
  outline: none;
}
