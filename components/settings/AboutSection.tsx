import { openURL } from 'expo-linking';
import { router } from 'expo-router';

import { useRequestWithToast } from '@/components/app/hooks/useRequestWithToast';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useServices } from '@/hooks/useServices';

const EXTERNAL_LINK_ICON = <Icon name="open-outline" size={18} tone="secondary" />;

export function AboutSection() {
  const { legalLinks } = useServices();
  const runRequestWithToast = useRequestWithToast();

  return (
    <Section title="About">
      <RowGroup>
        <ListRow
          role="link"
          icon="shield-checkmark-outline"
          title="Privacy policy"
          accessory={EXTERNAL_LINK_ICON}
          onPress={() => runRequestWithToast(() => openURL(legalLinks.privacyPolicyUrl))}
        />
        <ListRow
          role="link"
          icon="document-text-outline"
          title="Terms of use"
          accessory={EXTERNAL_LINK_ICON}
          onPress={() => runRequestWithToast(() => openURL(legalLinks.termsUrl))}
        />
        <ListRow
          icon="heart-outline"
          title="Credits"
          onPress={() => router.navigate('/settings/credits')}
        />
      </RowGroup>
    </Section>
  );
}
