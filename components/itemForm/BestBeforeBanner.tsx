import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';

import type { ItemForm } from '@/components/itemForm/hooks/useItemForm';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { DatePickerSheet } from '@/components/ui/DatePickerSheet';
import { useFirstWeekday } from '@/hooks/useFirstWeekday';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useTime';
import {
  calculateBestBefore,
  calculateDaysLeft,
  formatDaysLeft,
  getExpiryStatus,
} from '@/lib/domain/expiry';

interface BestBeforeBannerProps {
  form: ItemForm;
  storageMonths: number;
}

const STATUS_ICONS = {
  fresh: 'checkmark-circle',
  expiring: 'time',
  expired: 'alert-circle',
} as const;

export function BestBeforeBanner({ form: { control }, storageMonths }: BestBeforeBannerProps) {
  const { formatDate } = useFormatter();
  const today = useToday();
  const firstWeekday = useFirstWeekday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const frozenOn = useWatch({ control, name: 'frozenOn' });
  const { field: override } = useController({ control, name: 'bestBeforeOverride' });

  const calculatedDate = calculateBestBefore(frozenOn, storageMonths);
  const bestBefore = override.value ?? calculatedDate;
  const daysLeft = calculateDaysLeft(bestBefore, today);
  const status = getExpiryStatus(daysLeft);

  function clearOverride() {
    override.onChange(null);
    setIsPickerOpen(false);
  }

  return (
    <>
      <Banner
        tone={status}
        icon={STATUS_ICONS[status]}
        message={
          <>
            Best before{' '}
            <AppText variant="labelStrong" tone={status}>
              {formatDate(bestBefore, 'long')}
            </AppText>
            {override.value !== null && ' · your date'}
            {status !== 'fresh' && ` · ${formatDaysLeft(daysLeft)}`}
          </>
        }
        action={{
          label: 'Change',
          accessibilityLabel: 'Change best-before date',
          onPress: () => setIsPickerOpen(true),
        }}
      />
      <DatePickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title="Best before"
        value={bestBefore}
        onChange={override.onChange}
        firstWeekday={firstWeekday}
      >
        {override.value !== null && (
          <Button
            variant="soft"
            label={`Use the calculated date, ${formatDate(calculatedDate, 'medium')}`}
            onPress={clearOverride}
          />
        )}
      </DatePickerSheet>
    </>
  );
}
