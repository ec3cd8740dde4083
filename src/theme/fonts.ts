import ioniconsFont from '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf';
import soraRegular from '@expo-google-fonts/sora/400Regular/Sora_400Regular.ttf';
import soraSemiBold from '@expo-google-fonts/sora/600SemiBold/Sora_600SemiBold.ttf';
import soraBold from '@expo-google-fonts/sora/700Bold/Sora_700Bold.ttf';

export const FONT_FAMILIES = {
  regular: 'Sora-Regular',
  semiBold: 'Sora-SemiBold',
  bold: 'Sora-Bold',
  icons: 'ionicons',
} as const;

/** Asset module ids by family name, for both native text and Skia. */
export const BUNDLED_FONTS = {
  [FONT_FAMILIES.regular]: soraRegular,
  [FONT_FAMILIES.semiBold]: soraSemiBold,
  [FONT_FAMILIES.bold]: soraBold,
  [FONT_FAMILIES.icons]: ioniconsFont,
};
