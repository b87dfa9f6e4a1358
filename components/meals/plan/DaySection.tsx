import { memo } from 'react';

import { useOpenForm } from '@/components/household/hooks/useOpenForm';
import { ExpiringItemSuggestion } from '@/components/meals/plan/ExpiringItemSuggestion';
import { MealCard } from '@/components/meals/plan/MealCard';
import { IconButton } from '@/components/ui/IconButton';
import { Section } from '@/components/ui/Section';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useTime';
import type { AgendaDay } from '@/lib/domain/meals/agenda';
import { formatInlineDay } from '@/lib/domain/meals/mealText';

export const DaySection = memo(function DaySection({ date, mealPlans, suggestion }: AgendaDay) {
  const formatter = useFormatter();
  const today = useToday();
  const openForm = useOpenForm();
  const isEmpty = mealPlans.length === 0 && !suggestion;

  return (
    <Section
      title={formatter.formatRelativeDate(date, today, 'weekday')}
      subtitle={formatter.formatDate(date, 'dayMonth')}
      detail={isEmpty ? 'No meals' : undefined}
      action={
        <IconButton
          icon="add"
          label={`Add a meal for ${formatInlineDay(date, today, formatter)}`}
          variant="soft"
          size="small"
          onPress={() => openForm({ pathname: '/meals/new', params: { date } })}
        />
      }
    >
      {mealPlans.map((mealPlan) => (
        <MealCard key={mealPlan.id} mealPlan={mealPlan} />
      ))}
      {suggestion && <ExpiringItemSuggestion entry={suggestion} date={date} />}
    </Section>
  );
});
