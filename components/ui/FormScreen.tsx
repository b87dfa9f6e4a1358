import { useState } from 'react';
import { View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useScrollContentStyle } from '@/components/ui/hooks/useScrollContentStyle';
import { Screen, type ScreenProps } from '@/components/ui/Screen';

type FormScreenProps = Pick<ScreenProps, 'header' | 'footer' | 'children'> &
  Pick<ScrollViewProps, 'contentContainerStyle'>;

// Leaves room under the caret for the rest of the field and its error message.
const CARET_CLEARANCE = 48;

export function FormScreen({ header, footer, children, contentContainerStyle }: FormScreenProps) {
  const insets = useSafeAreaInsets();
  const contentStyle = useScrollContentStyle({ footer });
  const [footerHeight, setFooterHeight] = useState(0);
  const heightAboveKeyboard = footer ? Math.max(footerHeight - insets.bottom, 0) : 0;

  return (
    <Screen
      header={header}
      isFooterSticky
      footer={
        footer && (
          <View onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
            {footer}
          </View>
        )
      }
    >
      <KeyboardAwareScrollView
        bottomOffset={heightAboveKeyboard + CARET_CLEARANCE}
        contentContainerStyle={[contentStyle, contentContainerStyle]}
        keyboardShouldPersistTaps="handled"
      >
        {children}
      </KeyboardAwareScrollView>
    </Screen>
  );
}
