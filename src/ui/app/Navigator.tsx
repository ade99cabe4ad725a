import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { FormatEditorScreen, FormatsScreen } from '@ui/features/formats';
import { FullTimeScreen, PastMatchScreen } from '@ui/features/fullTime';
import { HistoryScreen } from '@ui/features/history';
import { HomeScreen } from '@ui/features/home';
import { LiveMatchScreen } from '@ui/features/liveMatch';
import { EditMatchScreen, SetupScreen } from '@ui/features/setup';
import { ShootoutScreen } from '@ui/features/shootout';
import type { RouteParams } from '@ui/shared/navigation/routes';
import { usePalette } from '@ui/shared/theme';

// On iOS 26 the back swipe would start anywhere, and fight History's swipe.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

const Stack = createNativeStackNavigator<RouteParams>();

/**
 * Metro moves each import to where it is used, so a feature is evaluated when
 * its `getComponent` first runs. Resuming a match loads no form code.
 */
export function Navigator(): ReactNode {
  const palette = usePalette();
  const theme: Theme = {
    ...DefaultTheme,
    dark: palette.isDark,
    colors: { ...DefaultTheme.colors, background: palette.background },
  };
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="LiveMatch" getComponent={() => LiveMatchScreen} />
        <Stack.Screen name="Shootout" getComponent={() => ShootoutScreen} />
        <Stack.Screen name="FullTime" getComponent={() => FullTimeScreen} />
        <Stack.Screen name="History" getComponent={() => HistoryScreen} />
        <Stack.Screen name="PastMatch" getComponent={() => PastMatchScreen} />
        <Stack.Screen name="Setup" getComponent={() => SetupScreen} />
        <Stack.Screen name="EditMatch" getComponent={() => EditMatchScreen} />
        <Stack.Screen name="Formats" getComponent={() => FormatsScreen} />
        <Stack.Screen
          name="FormatEditor"
          getComponent={() => FormatEditorScreen}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
