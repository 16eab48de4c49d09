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

/* The stand-in for the system share sheet. */
.share-sheet {
  color-scheme: light dark;
  width: 100%;
  max-width: none;
  margin: auto 0 0;
  padding: 12px 20px 28px;
  border-radius: 20px 20px 0 0;
  font: 15px/1.4 Onest-Regular;
}
.share-sheet::backdrop {
  background: rgb(0 0 0 / 50%);
}
.share-sheet form {
  display: flex;
  align-items: center;
  justify-content: space-between;
  font: 18px Onest-Bold;
}
.share-sheet button {
  min-width: 48px;
  min-height: 48px;
  font: 16px Onest-SemiBold;
}
.share-sheet pre {
  max-height: 60dvh;
  margin-top: 12px;
  padding: 14px;
  overflow-y: auto;
  border-radius: 12px;
  background: rgb(128 128 128 / 15%);
  font: inherit;
  white-space: pre-wrap;
}
