import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  MAX_CAPTION_LENGTH,
  quoteText,
  ROW_NOTICE_MESSAGES,
  truncateText,
} from '@/components/import/importMessages';
import { AppText } from '@/components/ui/AppText';
import { ArtworkTile } from '@/components/ui/ArtworkTile';
import { Badge } from '@/components/ui/Badge';
import { CheckMark } from '@/components/ui/CheckMark';
import { ListRow } from '@/components/ui/ListRow';
import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useTime';
import { calculateDaysLeft, getExpiryStatus } from '@/lib/domain/expiry';
import { calculateItemValue } from '@/lib/domain/value';
import type { ItemRow } from '@/lib/transfer/preview/createImportPreview';

type PreviewItemRowProps = {
  row: ItemRow;
  isSelected: boolean;
  onSelect: (lineNumber: number, isSelected: boolean) => void;
};

function joinDetails(details: (string | null | false)[]): string {
  return details.filter(Boolean).join(' · ');
}

/** One row of the list as it will be stored. Pressing it includes it or leaves it out. */
export const PreviewItemRow = memo(function PreviewItemRow({
  row,
  isSelected,
  onSelect,
}: PreviewItemRowProps) {
  const { formatQuantity, formatDate, formatShortDate, formatMoney, formatCount } = useFormatter();
  const today = useToday();
  const { food, fields, freezer, compartment, notices } = row;
  const value = calculateItemValue(fields);
  const isNewFood = food.foodType === null;
  const isDuplicate = row.status === 'duplicate';
  const isExpired = getExpiryStatus(calculateDaysLeft(row.bestBefore, today)) === 'expired';

  const frozenText = notices.includes('defaultDate')
    ? 'today'
    : formatShortDate(fields.frozen_on, today);
  const warnings = notices.flatMap((notice) => ROW_NOTICE_MESSAGES[notice] ?? []);
  const captions = [
    joinDetails([
      formatQuantity(fields.quantity, fields.unit),
      `frozen ${frozenText}`,
      value !== null && formatMoney(value),
    ]),
    joinDetails([
      compartment ? `${freezer.name}, ${compartment.name}` : freezer.name,
      `by ${formatDate(row.bestBefore, 'medium')}`,
    ]),
    joinDetails([fields.label, fields.note && truncateText(fields.note, MAX_CAPTION_LENGTH)]),
  ].filter(Boolean);

  return (
    <ListRow
      role="checkbox"
      aria-checked={isSelected}
      title={food.reference.name}
      leading={
        <ArtworkTile artworkId={food.foodType?.artwork_id} category={food.reference.category} />
      }
      accessory={<CheckMark isChecked={isSelected} />}
      stripeTone={isDuplicate ? 'expiring' : undefined}
      onPress={() => onSelect(row.lineNumber, !isSelected)}
    >
      <AppText variant="caption" tone="secondary">
        {captions.join('\n')}
      </AppText>
      {food.isAlias && (
        <AppText
          variant="caption"
          tone="primary"
        >{`Matched from ${quoteText(row.sourceName)}`}</AppText>
      )}
      {warnings.map((warning) => (
        <AppText key={warning} variant="caption" tone="expiring">
          {`Line ${row.lineNumber}: ${warning}`}
        </AppText>
      ))}
      {(isDuplicate || isExpired || isNewFood) && (
        <View style={styles.badges}>
          {isDuplicate && <Badge tone="expiring" label="Already in the freezer" />}
          {isExpired && <Badge tone="expired" label="Past its best" />}
          {isNewFood && (
            <Badge
              tone="primary"
              label={`New food · keeps ${formatCount(food.reference.storage_months, 'month')}`}
            />
          )}
        </View>
      )}
    </ListRow>
  );
});

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, marginTop: SPACING.xs },
});
