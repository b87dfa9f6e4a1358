import type { ComponentProps } from 'react';

import { useMealStage } from '@/components/meals/hooks/useMealStage';
import { Banner } from '@/components/ui/Banner';
import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/constants/theme';
import { useHousehold } from '@/hooks/useHousehold';
import { isTakeOutStage, type MealStage } from '@/lib/domain/meals/mealStage';
import { formatLineLocations } from '@/lib/domain/meals/mealText';
import type { MealPlan } from '@/lib/domain/records/mealPlan';

const STAGE_APPEARANCES: Record<MealStage, { tone: Tone; icon: IconName }> = {
  nothingToThaw: { tone: 'neutral', icon: 'restaurant-outline' },
  takeOutLater: { tone: 'primary', icon: 'alarm-outline' },
  takeOutToday: { tone: 'expiring', icon: 'alarm' },
  takeOutNow: { tone: 'expired', icon: 'alarm' },
  thawing: { tone: 'primary', icon: 'water' },
  overdue: { tone: 'expiring', icon: 'help-circle' },
  cooked: { tone: 'fresh', icon: 'checkmark-circle' },
  cancelled: { tone: 'neutral', icon: 'close-circle' },
};

type MealStageBannerProps = Pick<ComponentProps<typeof Banner>, 'action' | 'size' | 'style'> & {
  mealPlan: MealPlan;
};

export function MealStageBanner({ mealPlan, ...bannerProps }: MealStageBannerProps) {
  const { stage, stageText } = useMealStage(mealPlan);
  const locations = useHousehold((state) => formatLineLocations(mealPlan.lines, state.data));
  const message = isTakeOutStage(stage) && locations ? `${stageText}\n${locations}` : stageText;

  return <Banner {...STAGE_APPEARANCES[stage]} {...bannerProps} message={message} />;
}
