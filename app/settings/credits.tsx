import { ArtworkTile } from '@/components/ui/ArtworkTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { StackHeader } from '@/components/ui/StackHeader';

const CREDITS = [
  {
    artworkId: 'strawberry',
    title: 'Food pictures',
    subtitle: 'Noto Emoji by Google, under the Apache License 2.0, and our own drawings.',
  },
  {
    artworkId: 'snowflake',
    title: 'Storage times',
    subtitle:
      'FoodKeeper by the USDA Food Safety and Inspection Service, and Nordic food advice from MatPrat, Martat and others. The times are about quality: food kept at −18 °C stays safe.',
  },
  {
    artworkId: 'open-book',
    title: 'Typeface',
    subtitle: 'Baloo 2 by Ek Type, under the SIL Open Font License 1.1.',
  },
  { artworkId: 'sparkles', title: 'Icons', subtitle: 'Ionicons by Ionic, under the MIT License.' },
];

export default function CreditsScreen() {
  return (
    <ScrollScreen header={<StackHeader title="Credits" />}>
      <RowGroup>
        {CREDITS.map(({ artworkId, ...texts }) => (
          <ListRow key={artworkId} {...texts} leading={<ArtworkTile artworkId={artworkId} />} />
        ))}
      </RowGroup>
    </ScrollScreen>
  );
}
