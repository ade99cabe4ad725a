import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { Services } from '@data/Services';
import {
  DARK_PALETTE,
  layout,
  LIGHT_PALETTE,
  ThemeContext,
} from '@ui/shared/theme';
import { DoubleTapNotice } from './DoubleTapNotice';
import { ErrorBoundary } from './ErrorBoundary';
import { MatchEffects } from './MatchEffects';
import { Navigator } from './Navigator';
import { StoreProvider } from './StoreProvider';
import { Toasts } from './Toasts';

export function App({ services }: { services: Services }): ReactNode {
  const palette = useColorScheme() === 'dark' ? DARK_PALETTE : LIGHT_PALETTE;
  return (
    <ThemeContext value={palette}>
      <StatusBar barStyle={palette.isDark ? 'light-content' : 'dark-content'} />
      <GestureHandlerRootView style={layout.fill}>
        <SafeAreaProvider style={{ backgroundColor: palette.background }}>
          <KeyboardAvoidingView behavior="padding" style={layout.fill}>
            <ErrorBoundary>
              <StoreProvider services={services}>
                <MatchEffects />
                <Toasts />
                {/* Measures again, since a save error or the keyboard can take over an inset. */}
                <SafeAreaProvider>
                  <Navigator />
                </SafeAreaProvider>
              </StoreProvider>
            </ErrorBoundary>
            <DoubleTapNotice />
          </KeyboardAvoidingView>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ThemeContext>
  );
}
