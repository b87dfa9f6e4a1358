import { useWindowDimensions } from 'react-native';

const COMPACT_WIDTH = 350;

/** True on a narrow phone or with large text, where side-by-side content must stack. */
export function useIsCompactLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < COMPACT_WIDTH;
}
