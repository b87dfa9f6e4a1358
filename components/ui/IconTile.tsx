import { Icon, type IconName } from '@/components/ui/Icon';
import { Tile } from '@/components/ui/Tile';
import type { Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

type IconTileProps = { icon: IconName; tone?: Tone; size?: number };

export function IconTile({ icon, tone = 'primary', size = 44 }: IconTileProps) {
  const { tones } = useTheme();

  return (
    <Tile tint="sky" size={size} style={{ backgroundColor: tones[tone].fill }}>
      <Icon name={icon} size={size / 2} tone={tone} />
    </Tile>
  );
}
