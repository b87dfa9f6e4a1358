import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ComponentProps } from 'react';
import type { ColorValue } from 'react-native';

import { getTextColor, type TextTone } from '@/components/ui/AppText';
import { useTheme } from '@/hooks/useTheme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

type IconProps = { name: IconName; size?: number; tone?: TextTone; color?: ColorValue };

/** Decorative: the enclosing control or text carries the accessible name. */
export const Icon = memo(function Icon({ name, size = 20, tone = 'primary', color }: IconProps) {
  const theme = useTheme();
  return (
    <Ionicons aria-hidden name={name} size={size} color={color ?? getTextColor(theme, tone)} />
  );
});
