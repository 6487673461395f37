@font-face {
  font-family: 'Geist-Regular';
  src: url('@levare/shared/fonts/Geist-Regular.ttf');
}

@font-face {
  font-family: 'Geist-SemiBold';
  src: url('@levare/shared/fonts/Geist-SemiBold.ttf');
}

@font-face {
  font-family: 'GeistMono-Regular';
  src: url('@levare/shared/fonts/GeistMono-Regular.ttf');
}

@font-face {
  font-family: 'SourceSerif4-Bold';
  src: url('@levare/shared/fonts/SourceSerif4-Bold.ttf');
}
