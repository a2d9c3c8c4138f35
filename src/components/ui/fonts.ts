import { SourceSans3_400Regular } from '@expo-google-fonts/source-sans-3/400Regular';
import { SourceSans3_400Regular_Italic } from '@expo-google-fonts/source-sans-3/400Regular_Italic';
import { SourceSans3_600SemiBold } from '@expo-google-fonts/source-sans-3/600SemiBold';
import { SourceSans3_600SemiBold_Italic } from '@expo-google-fonts/source-sans-3/600SemiBold_Italic';
import { SourceSans3_700Bold } from '@expo-google-fonts/source-sans-3/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

export const FONT_ASSETS = {
  SourceSans3_400Regular,
  SourceSans3_400Regular_Italic,
  SourceSans3_600SemiBold,
  SourceSans3_600SemiBold_Italic,
  SourceSans3_700Bold,
  ...Ionicons.font,
  ...MaterialCommunityIcons.font,
};

// Android selects a runtime-loaded font by family alone, so each weight and style is a family.
export const FONT_FAMILIES = {
  regular: { upright: 'SourceSans3_400Regular', italic: 'SourceSans3_400Regular_Italic' },
  semibold: { upright: 'SourceSans3_600SemiBold', italic: 'SourceSans3_600SemiBold_Italic' },
  bold: { upright: 'SourceSans3_700Bold', italic: 'SourceSans3_600SemiBold_Italic' },
};

export type FontWeight = keyof typeof FONT_FAMILIES;
