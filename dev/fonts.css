@font-face {
  font-family: Barlow-Regular;
  src: url('../assets/fonts/Barlow-Regular.ttf');
}
@font-face {
  font-family: Barlow-Medium;
  src: url('../assets/fonts/Barlow-Medium.ttf');
}
@font-face {
  font-family: Barlow-SemiBold;
  src: url('../assets/fonts/Barlow-SemiBold.ttf');
}
@font-face {
  font-family: BarlowSemiCondensed-SemiBold;
  src: url('../assets/fonts/BarlowSemiCondensed-SemiBold.ttf');
}
@font-face {
  font-family: BarlowSemiCondensed-Bold;
  src: url('../assets/fonts/BarlowSemiCondensed-Bold.ttf');
}
