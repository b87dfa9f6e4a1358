import { ArtworkTile } from '@/components/ui/ArtworkTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import type { InterfaceArtworkId } from '@/constants/artwork';
import { LIMITS } from '@/constants/limits';

const BENEFITS: { artworkId: InterfaceArtworkId; title: string; subtitle: string }[] = [
  {
    artworkId: 'house-with-garden',
    title: 'For the whole household',
    subtitle: `One subscription, up to ${LIMITS.memberCount} people`,
  },
  {
    artworkId: 'spiral-calendar',
    title: 'Eat it while it’s good',
    subtitle: 'Automatic best-before dates',
  },
  {
    artworkId: 'alarm-clock',
    title: 'Thaw on time',
    subtitle: 'Meal plans, reminders and recipes',
  },
  {
    artworkId: 'basket',
    title: 'Never run out',
    subtitle: 'A shopping list that writes itself',
  },
];

export function BenefitList() {
  return (
    <RowGroup>
      {BENEFITS.map(({ artworkId, ...texts }) => (
        <ListRow key={artworkId} leading={<ArtworkTile artworkId={artworkId} />} {...texts} />
      ))}
    </RowGroup>
  );
}
