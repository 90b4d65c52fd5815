@font-face {
  font-family: PlusJakartaSans-Regular;
  src: url('@expo-google-fonts/plus-jakarta-sans/400Regular/PlusJakartaSans_400Regular.ttf');
}

@font-face {
  font-family: PlusJakartaSans-Medium;
  src: url('@expo-google-fonts/plus-jakarta-sans/500Medium/PlusJakartaSans_500Medium.ttf');
}

@font-face {
  font-family: PlusJakartaSans-SemiBold;
  src: url('@expo-google-fonts/plus-jakarta-sans/600SemiBold/PlusJakartaSans_600SemiBold.ttf');
}

@font-face {
  font-family: PlusJakartaSans-Bold;
  src: url('@expo-google-fonts/plus-jakarta-sans/700Bold/PlusJakartaSans_700Bold.ttf');
}

/*
 * On Linux, Chromium's fallback picks a font that lacks Tamil vowel signs for some words. Roboto
 * is in react-native-web's system font stack, so these faces take the Tamil block instead.
 */
@font-face {
  font-family: Roboto;
  font-weight: 400 500;
  src: local('Noto Sans Tamil Regular'), local('NotoSansTamil-Regular');
  unicode-range: U+0B80-0BFF;
}

@font-face {
  font-family: Roboto;
  font-weight: 600 700;
  src: local('Noto Sans Tamil Bold'), local('NotoSansTamil-Bold');
  unicode-range: U+0B80-0BFF;
}
