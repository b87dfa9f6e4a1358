import type { InventoryView } from '@/components/inventory/hooks/useInventoryView';
import { ArtworkTile } from '@/components/ui/ArtworkTile';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { useChoice } from '@/components/ui/hooks/useChoice';
import { CATEGORY_LABELS } from '@/constants/categoryLabels';
import { useFormatter } from '@/hooks/useFormatter';
import { countEntriesByCategory } from '@/lib/domain/inventory/filterEntries';
import { FOOD_CATEGORIES, type FoodCategory } from '@/lib/domain/records/foodType';

const STATUS_CHIPS = [
  { status: 'expiring', label: 'Expiring' },
  { status: 'expired', label: 'Expired' },
] as const;

export function FilterChips({ view }: { view: InventoryView }) {
  const { filters, freezerEntries, entriesByStatus } = view;
  const { formatCount, formatNumber } = useFormatter();
  const chooseOption = useChoice();
  const categoryLabel = filters.category && CATEGORY_LABELS[filters.category];

  async function chooseCategory() {
    const counts = countEntriesByCategory(freezerEntries);
    const choice = await chooseOption<FoodCategory | 'all'>({
      title: 'Category',
      selectedValue: filters.category ?? 'all',
      options: [
        {
          value: 'all',
          label: 'All categories',
          subtitle: formatCount(freezerEntries.length, 'item'),
          leading: <ArtworkTile artworkId="snowflake" />,
        },
        ...FOOD_CATEGORIES.filter((category) => counts.has(category)).map((category) => ({
          value: category,
          label: CATEGORY_LABELS[category],
          subtitle: formatCount(counts.get(category) ?? 0, 'item'),
          leading: <ArtworkTile category={category} />,
        })),
      ],
    });
    if (choice) filters.updateFilters({ category: choice === 'all' ? null : choice });
  }

  return (
    <ChipRow>
      <Chip
        label="All"
        isSelected={filters.status === null && filters.category === null}
        onPress={() => filters.updateFilters({ status: null, category: null })}
      />
      {STATUS_CHIPS.map(({ status, label }) => (
        <Chip
          key={status}
          label={`${label} ${formatNumber(entriesByStatus[status].length)}`}
          dotTone={status}
          isSelected={filters.status === status}
          onPress={() =>
            filters.updateFilters({ status: filters.status === status ? null : status })
          }
        />
      ))}
      <Chip
        label={categoryLabel ?? 'Category'}
        accessibilityLabel={categoryLabel ? `Category: ${categoryLabel}` : 'Category'}
        isSelected={filters.category !== null}
        onPress={chooseCategory}
      />
    </ChipRow>
  );
}
