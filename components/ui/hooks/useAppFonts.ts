import { Baloo2_700Bold } from '@expo-google-fonts/baloo-2/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';

import { TITLE_FONT_FAMILY } from '@/constants/theme';

/** Returns true once loading has ended. After a failure, titles use the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({ [TITLE_FONT_FAMILY]: Baloo2_700Bold, ...Ionicons.font });
  return isLoaded || error !== null;
}
