import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DialogProvider } from '@/components/ui/DialogProvider';
import { ToastProvider } from '@/components/ui/ToastProvider';
import { darkTheme, lightTheme, type Theme } from '@/constants/theme';
import { ThemeContext } from '@/hooks/useTheme';

export function UiProvider({ children }: { children: ReactNode }) {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ThemeContext value={theme}>
            <ThemeProvider value={navigationTheme}>
              <StatusBar style="auto" />
              <ToastProvider>
                <DialogProvider>{children}</DialogProvider>
              </ToastProvider>
            </ThemeProvider>
          </ThemeContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

// The navigator paints these colors behind its routes during transitions.
function createNavigationTheme({ isDark, colors }: Theme) {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return {
    ...baseTheme,
    colors: { ...baseTheme.colors, background: colors.background, card: colors.surface },
  };
}
