import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';

import { fontFamilies } from './typography';

/** Returns true once loading has settled. After a failure, text falls back to the system font. */
export function useAppFonts(): boolean {
  const [areLoaded, error] = useFonts({
    [fontFamilies.regular]: Inter_400Regular,
    [fontFamilies.semiBold]: Inter_600SemiBold,
    [fontFamilies.bold]: Inter_700Bold,
    ...Ionicons.font,
  });
  return areLoaded || error !== null;
}
