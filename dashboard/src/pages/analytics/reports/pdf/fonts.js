import bengaliRegular from '@expo-google-fonts/noto-sans-bengali/400Regular/NotoSansBengali_400Regular.ttf';
import bengaliBold from '@expo-google-fonts/noto-sans-bengali/700Bold/NotoSansBengali_700Bold.ttf';
import devanagariRegular from '@expo-google-fonts/noto-sans-devanagari/400Regular/NotoSansDevanagari_400Regular.ttf';
import devanagariBold from '@expo-google-fonts/noto-sans-devanagari/700Bold/NotoSansDevanagari_700Bold.ttf';
import kannadaRegular from '@expo-google-fonts/noto-sans-kannada/400Regular/NotoSansKannada_400Regular.ttf';
import kannadaBold from '@expo-google-fonts/noto-sans-kannada/700Bold/NotoSansKannada_700Bold.ttf';
import tamilRegular from '@expo-google-fonts/noto-sans-tamil/400Regular/NotoSansTamil_400Regular.ttf';
import tamilBold from '@expo-google-fonts/noto-sans-tamil/700Bold/NotoSansTamil_700Bold.ttf';
import latinRegular from '@expo-google-fonts/plus-jakarta-sans/400Regular/PlusJakartaSans_400Regular.ttf';
import latinBold from '@expo-google-fonts/plus-jakarta-sans/700Bold/PlusJakartaSans_700Bold.ttf';
import {Font} from '@react-pdf/renderer';

// Each family is named after the Unicode script that it covers.
const urlsByScript = {
  Latin: [latinRegular, latinBold],
  Devanagari: [devanagariRegular, devanagariBold],
  Bengali: [bengaliRegular, bengaliBold],
  Kannada: [kannadaRegular, kannadaBold],
  Tamil: [tamilRegular, tamilBold],
};

for (const [family, [regularUrl, boldUrl]] of Object.entries(urlsByScript)) {
  Font.register({
    family,
    fonts: [{src: regularUrl}, {src: boldUrl, fontWeight: 700}],
  });
}

// The default English hyphenation would split Indic words inside a syllable.
Font.registerHyphenationCallback(word => [word]);

/** Returns the font families that `text` needs. Only these are downloaded. */
export function listFontFamilies(text) {
  return Object.keys(urlsByScript).filter(
    script =>
      script === 'Latin' || new RegExp(`\\p{Script=${script}}`, 'u').test(text),
  );
}
