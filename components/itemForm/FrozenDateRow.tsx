import { useState } from 'react';
import { useController } from 'react-hook-form';

import type { ItemForm } from '@/components/itemForm/hooks/useItemForm';
import { DatePickerSheet } from '@/components/ui/DatePickerSheet';
import { ListRow } from '@/components/ui/ListRow';
import { useFirstWeekday } from '@/hooks/useFirstWeekday';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useTime';
import { addDays, addMonths } from '@/lib/domain/dates';

export function FrozenDateRow({ form: { control } }: { form: ItemForm }) {
  const { formatRelativeDate } = useFormatter();
  const today = useToday();
  const firstWeekday = useFirstWeekday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { field, fieldState } = useController({ control, name: 'frozenOn' });

  return (
    <>
      <ListRow
        icon="snow-outline"
        title="Frozen"
        value={formatRelativeDate(field.value, today, 'medium')}
        subtitle={fieldState.error?.message}
        onPress={() => setIsPickerOpen(true)}
      />
      <DatePickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title="When was it frozen?"
        value={field.value}
        onChange={field.onChange}
        maxDate={today}
        firstWeekday={firstWeekday}
        quickChoices={[
          { label: 'Today', date: today },
          { label: 'Yesterday', date: addDays(today, -1) },
          { label: 'A month ago', date: addMonths(today, -1) },
        ]}
      />
    </>
  );
}
