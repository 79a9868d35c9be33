import { BarlowCondensed_700Bold } from '@expo-google-fonts/barlow-condensed/700Bold';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';

import { fontFamilies } from '@/utils/theme';

/** Loads the bundled fonts. Returns true after a failure too, when system fonts take over. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [fontFamilies.display]: BarlowCondensed_700Bold,
    [fontFamilies.regular]: Inter_400Regular,
    [fontFamilies.medium]: Inter_500Medium,
    [fontFamilies.semiBold]: Inter_600SemiBold,
    ...Ionicons.font,
  });
  return isLoaded || error !== null;
}
