import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { Tint } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

type TileProps = { tint: Tint; size: number; style?: StyleProp<ViewStyle>; children: ReactNode };

export function Tile({ tint, size, style, children }: TileProps) {
  const { tints } = useTheme();
  const shape = { width: size, height: size, borderRadius: size * 0.28 };

  return (
    <View style={[styles.tile, shape, { backgroundColor: tints[tint] }, style]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
