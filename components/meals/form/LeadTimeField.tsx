import { useController, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import type { MealFormControl } from '@/components/meals/form/MealFormControl';
import { StepperRow } from '@/components/meals/form/StepperRow';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { QuantityStepper } from '@/components/ui/QuantityStepper';
import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import { useNow, useToday } from '@/hooks/useTime';
import { calculateReminderTime } from '@/lib/domain/calculateReminderTime';
import { leadHoursInputSchema } from '@/lib/domain/meals/mealForm';
import { formatDayAndTime } from '@/lib/domain/meals/mealText';
import { stepLeadHours } from '@/lib/domain/meals/stepLeadHours';
import { parseDecimal } from '@/lib/domain/parseDecimal';

export function LeadTimeField({ control }: { control: MealFormControl }) {
  const { field, fieldState } = useController({ control, name: 'lead_hours' });
  const [date, slot] = useWatch({ control, name: ['date', 'slot'] });

  const enteredHours = parseDecimal(field.value) ?? 0;
  const previousHours = stepLeadHours(enteredHours, -1);
  const nextHours = stepLeadHours(enteredHours, 1);
  const isValid = leadHoursInputSchema.safeParse(field.value).success;

  return (
    <Card style={styles.card}>
      <StepperRow
        title="Thaw for"
        unitLabel={enteredHours === 1 ? 'hour' : 'hours'}
        error={fieldState.error?.message}
      >
        <QuantityStepper
          size="small"
          label="Hours to thaw"
          keyboardType="number-pad"
          value={field.value}
          onChangeText={field.onChange}
          canDecrement={previousHours !== null}
          canIncrement={nextHours !== null}
          onDecrement={() => field.onChange(String(previousHours))}
          onIncrement={() => field.onChange(String(nextHours))}
        />
      </StepperRow>
      {isValid && <TakeOutBanner takeOutTime={calculateReminderTime(date, slot, enteredHours)} />}
    </Card>
  );
}

function TakeOutBanner({ takeOutTime }: { takeOutTime: Date }) {
  const formatter = useFormatter();
  const today = useToday();
  const isPast = takeOutTime.getTime() <= useNow();
  const timeText = formatDayAndTime(takeOutTime, today, formatter);

  return (
    <Banner
      size="compact"
      tone={isPast ? 'expiring' : 'primary'}
      icon={isPast ? 'alarm' : 'alarm-outline'}
      message={isPast ? 'Take out now. The meal is sooner than that.' : `Take out ${timeText}`}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingTop: SPACING.sm },
});
