import { useUpdatePreferences } from '@/components/household/hooks/useUpdatePreferences';
import { PermissionBanner } from '@/components/notifications/PermissionBanner';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { usePreference } from '@/hooks/usePreference';

export function NotificationSection() {
  const updatePreferences = useUpdatePreferences();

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
      </RowGroup>
    </Section>
  );
}
