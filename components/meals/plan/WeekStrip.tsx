import dayjs from 'dayjs';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useIsCompactLayout } from '@/components/ui/hooks/useIsCompactLayout';
import { Touchable } from '@/components/ui/Touchable';
import { TAB_ROLE } from '@/constants/accessibility';
import { MAX_FONT_SCALES, RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useTime';
import { type AgendaDay, hasActiveMeal } from '@/lib/domain/meals/agenda';
import { DAYS_PER_WEEK } from '@/lib/domain/meals/weeks';

type WeekStripProps = {
  days: AgendaDay[];
  selectedDate: string;
  onSelectDate: (date: string) => void;
};

export function WeekStrip({ days, selectedDate, onSelectDate }: WeekStripProps) {
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  const { formatDate, formatNumber, formatRelativeDate } = useFormatter();
  const today = useToday();

  return (
    <View role="tablist" style={[styles.strip, isCompact && styles.compactStrip]}>
      {days.slice(0, DAYS_PER_WEEK).map(({ date, mealPlans }) => {
        const isSelected = date === selectedDate;
        const hasMeal = hasActiveMeal(mealPlans);
        const dayName = `${formatRelativeDate(date, today, 'weekday')} ${formatDate(date, 'dayMonthLong')}`;

        return (
          <Touchable
            key={date}
            role={TAB_ROLE}
            aria-label={hasMeal ? `${dayName}, has meals` : dayName}
            aria-selected={isSelected}
            onPress={() => onSelectDate(date)}
            style={styles.target}
          >
            <View
              style={[styles.day, date === today && styles.today, isSelected && styles.selected]}
            >
              <AppText
                variant="small"
                tone={isSelected ? 'onPrimary' : 'secondary'}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_FONT_SCALES.tab}
              >
                {formatDate(date, 'weekdayShort')}
              </AppText>
              <AppText
                variant="heading"
                tone={isSelected ? 'onPrimary' : 'default'}
                maxFontSizeMultiplier={MAX_FONT_SCALES.tab}
              >
                {formatNumber(dayjs(date).date())}
              </AppText>
              <View
                style={[styles.dot, hasMeal && (isSelected ? styles.selectedDot : styles.mealDot)]}
              />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const DAY_MARGIN = 3;

const useStyles = createThemedStyles(({ colors }) => ({
  strip: {
    flexDirection: 'row',
    paddingHorizontal: SPACING.gutter - DAY_MARGIN,
    paddingBottom: SPACING.xs,
  },
  // Seven 44-point targets need all but 12 points of the narrowest screen.
  compactStrip: { paddingHorizontal: 6 },
  target: { flex: 1, paddingHorizontal: DAY_MARGIN },
  day: {
    alignItems: 'center',
    gap: 2,
    paddingVertical: 6,
    borderRadius: RADII.field,
    borderWidth: 1.5,
    borderColor: colors.transparent,
    backgroundColor: colors.surfaceTranslucent,
  },
  today: { borderColor: colors.primary },
  selected: { backgroundColor: colors.primary },
  dot: { width: 6, height: 6, borderRadius: RADII.full },
  mealDot: { backgroundColor: colors.accent },
  selectedDot: { backgroundColor: colors.onPrimary },
}));
