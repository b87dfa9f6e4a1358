import { Linking, Platform } from 'react-native';

import { useRequestWithToast } from '@/components/app/hooks/useRequestWithToast';
import { useUpdatePreferences } from '@/components/household/hooks/useUpdatePreferences';
import { PermissionBanner } from '@/components/notifications/PermissionBanner';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { usePreference } from '@/hooks/usePreference';

/** Android 14 turns exact alarms off by default. */
const EXACT_ALARM_OPT_IN_API_LEVEL = 34;
const EXACT_ALARM_SETTINGS_INTENT = 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM';

export function NotificationSection() {
  const updatePreferences = useUpdatePreferences();
  const runRequestWithToast = useRequestWithToast();
  const needsAlarmPermission =
    Platform.OS === 'android' && Platform.Version >= EXACT_ALARM_OPT_IN_API_LEVEL;

  return (
    <Section title="Notifications">
      <PermissionBanner />
      <RowGroup>
        <SwitchRow
          icon="alarm-outline"
          title="Take-out reminders"
          subtitle="When it’s time to thaw a planned meal"
          value={usePreference('isTakeOutReminderEnabled')}
          onValueChange={(value) => updatePreferences({ isTakeOutReminderEnabled: value })}
        />
        <SwitchRow
          icon="cart-outline"
          title="Stock alerts"
          subtitle="When a food falls below its minimum"
          value={usePreference('isStockAlertEnabled')}
          onValueChange={(value) => updatePreferences({ isStockAlertEnabled: value })}
        />
        <SwitchRow
          icon="hourglass-outline"
          title="Weekly expiry summary"
          subtitle="On Sundays, what to eat soon"
          value={usePreference('isExpirySummaryEnabled')}
          onValueChange={(value) => updatePreferences({ isExpirySummaryEnabled: value })}
        />
        {needsAlarmPermission && (
          <ListRow
            icon="time-outline"
            title="Get reminders on time"
            subtitle="Allow “Alarms & reminders” for Rimfrost, or they can be an hour late"
            onPress={() =>
              runRequestWithToast(() => Linking.sendIntent(EXACT_ALARM_SETTINGS_INTENT))
            }
          />
        )}
      </RowGroup>
    </Section>
  );
}
