import type { Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

import { useScrollContentStyle } from '@/components/ui/hooks/useScrollContentStyle';
import { Screen, type ScreenProps } from '@/components/ui/Screen';

type ScrollScreenProps = ScreenProps &
  Pick<ScrollViewProps, 'refreshControl' | 'contentContainerStyle'> & {
    scrollViewRef?: Ref<ScrollView>;
  };

export function ScrollScreen({
  children,
  refreshControl,
  contentContainerStyle,
  scrollViewRef,
  ...screenProps
}: ScrollScreenProps) {
  const contentStyle = useScrollContentStyle(screenProps);

  return (
    <Screen {...screenProps}>
      <ScrollView
        ref={scrollViewRef}
        contentContainerStyle={[contentStyle, contentContainerStyle]}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
      >
        {children}
      </ScrollView>
    </Screen>
  );
}
