import { FONT_FAMILY } from '@/components/theme/typography';
import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { PlusJakartaSans_800ExtraBold } from '@expo-google-fonts/plus-jakarta-sans/800ExtraBold';
import { Asset } from 'expo-asset';
import { loadAsync } from 'expo-font';
import { Platform } from 'react-native';

/** Loads the font that a native build embeds. Expo Go on Android cannot group weights, and keeps the system font. */
export async function loadFonts(): Promise<void> {
  if (Platform.OS !== 'web') {
    return loadAsync({ PlusJakartaSans_500Medium, PlusJakartaSans_700Bold, PlusJakartaSans_800ExtraBold });
  }
  const assetsByWeight = {
    500: PlusJakartaSans_500Medium,
    700: PlusJakartaSans_700Bold,
    800: PlusJakartaSans_800ExtraBold,
  };
  await Promise.all(
    Object.entries(assetsByWeight).map(async ([weight, asset]) => {
      const fontFace = new FontFace(FONT_FAMILY, `url("${Asset.fromModule(asset).uri}")`, { weight });
      document.fonts.add(await fontFace.load());
    }),
  );
}
