import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { lazy, useDeferredValue } from 'react';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { FullTimeScreen, PastMatchScreen } from '@ui/features/fullTime';
import { HistoryScreen } from '@ui/features/history';
import { HomeScreen } from '@ui/features/home';
import { LiveMatchScreen } from '@ui/features/liveMatch';
import { ShootoutScreen } from '@ui/features/shootout';
import { TapScopeContext } from '@ui/shared/hooks/useTapGuard';
import type { RouteParams } from '@ui/shared/navigation/routes';
import { usePalette } from '@ui/shared/theme';

// The forms load on first use, so resuming a match evaluates neither zod nor
// react-hook-form.
const SetupScreen = lazy(async () => ({
  default: (await import('@ui/features/setup')).SetupScreen,
}));
const FormatsScreen = lazy(async () => ({
  default: (await import('@ui/features/formats')).FormatsScreen,
}));
const FormatEditorScreen = lazy(async () => ({
  default: (await import('@ui/features/formats')).FormatEditorScreen,
}));

// A deferred render commits as soon as its module has loaded, whereas React
// keeps a Suspense fallback for at least 300 ms.
function DeferredScreen({ children }: PropsWithChildren): ReactNode {
  return useDeferredValue(children, null);
}

interface LayoutProps {
  route: { key: string };
  children: ReactElement;
}

function renderLayout({ route, children }: LayoutProps): ReactElement {
  return <TapScopeContext value={route.key}>{children}</TapScopeContext>;
}

function renderLazyLayout(props: LayoutProps): ReactElement {
  return <DeferredScreen>{renderLayout(props)}</DeferredScreen>;
}

const Stack = createNativeStackNavigator<RouteParams>();

export function Navigator(): ReactNode {
  const palette = usePalette();
  const theme: Theme = {
    ...DefaultTheme,
    dark: palette.isDark,
    colors: { ...DefaultTheme.colors, background: palette.background },
  };
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenLayout={renderLayout}
        screenOptions={{ headerShown: false }}
      >
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="LiveMatch" component={LiveMatchScreen} />
        <Stack.Screen name="Shootout" component={ShootoutScreen} />
        <Stack.Screen name="FullTime" component={FullTimeScreen} />
        <Stack.Screen name="History" component={HistoryScreen} />
        <Stack.Screen name="PastMatch" component={PastMatchScreen} />
        <Stack.Group screenLayout={renderLazyLayout}>
          <Stack.Screen name="Setup" component={SetupScreen} />
          <Stack.Screen name="Formats" component={FormatsScreen} />
          <Stack.Screen name="FormatEditor" component={FormatEditorScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
