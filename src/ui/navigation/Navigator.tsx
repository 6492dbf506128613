import { createDrawerNavigator, type DrawerContentComponentProps } from '@react-navigation/drawer';
import {
  DefaultTheme,
  NavigationContainer,
  useIsFocused,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { ErrorBoundary } from '../components/ErrorBoundary';
import { ListScreen } from '../components/ListScreen';
import { useLayout } from '../hooks/useLayout';
import { ToastHost } from '../overlays/ToastHost';
import { ActivitiesScreen } from '../screens/activities/ActivitiesScreen';
import { DayScreen } from '../screens/day/DayScreen';
import { MonthScreen } from '../screens/month/MonthScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TemplatesScreen } from '../screens/templates/TemplatesScreen';
import { WeekScreen } from '../screens/week/WeekScreen';
import { YearScreen } from '../screens/year/YearScreen';
import { getRaisedBackground, useTheme } from '../theme/theme';
import { DrawerContent } from './DrawerContent';
import { ROUTE_TITLES, type RouteName, type RouteParams } from './routes';
import { useExternalNavigation } from './useExternalNavigation';

const Drawer = createDrawerNavigator<RouteParams>();

const DRAWER_WIDTHS = { rail: 88, permanent: 248, overlay: 300 };
const MIN_BACKDROP_WIDTH = 56;
const DOCUMENT_TITLE = { enabled: false };

/** Unmounts a hidden screen, so that it holds no subscription and does no work. */
function FocusGate({ children }: { children: ReactNode }) {
  return useIsFocused() ? children : null;
}

/** A screen that fails to render keeps its drawer button, so the other screens stay reachable. */
function renderScreenLayout({ route, children }: { route: { name: RouteName }; children: ReactNode }) {
  const renderFrame = (message: ReactNode) => (
    <ListScreen title={ROUTE_TITLES[route.name]}>{message}</ListScreen>
  );
  return (
    <FocusGate>
      <ErrorBoundary renderFrame={renderFrame}>{children}</ErrorBoundary>
    </FocusGate>
  );
}

function renderDrawerContent(props: DrawerContentComponentProps) {
  return <DrawerContent {...props} />;
}

export function Navigator() {
  const theme = useTheme();
  const { colors, colorScheme } = theme;
  const { isTablet, isWideTablet } = useLayout();
  const { width } = useSafeAreaFrame();
  const navigationRef = useNavigationContainerRef<RouteParams>();
  useExternalNavigation(navigationRef);

  const navigationTheme = useMemo(() => {
    const { accent, background, text, border } = colors;
    return {
      ...DefaultTheme,
      dark: colorScheme === 'dark',
      colors: { ...DefaultTheme.colors, primary: accent, background, card: background, text, border },
    };
  }, [colors, colorScheme]);
  const drawerStyle = isTablet
    ? { width: isWideTablet ? DRAWER_WIDTHS.permanent : DRAWER_WIDTHS.rail }
    : {
        width: Math.min(DRAWER_WIDTHS.overlay, width - MIN_BACKDROP_WIDTH),
        backgroundColor: getRaisedBackground(theme),
      };

  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme} documentTitle={DOCUMENT_TITLE}>
      <Drawer.Navigator
        backBehavior="history"
        drawerContent={renderDrawerContent}
        screenLayout={renderScreenLayout}
        screenOptions={{
          headerShown: false,
          drawerType: isTablet ? 'permanent' : 'front',
          drawerStyle,
          overlayAccessibilityLabel: 'Close navigation',
        }}
      >
        <Drawer.Screen name="day" component={DayScreen} />
        <Drawer.Screen name="week" component={WeekScreen} />
        <Drawer.Screen name="month" component={MonthScreen} />
        <Drawer.Screen name="year" component={YearScreen} />
        <Drawer.Screen name="activities" component={ActivitiesScreen} />
        <Drawer.Screen name="templates" component={TemplatesScreen} />
        <Drawer.Screen name="settings" component={SettingsScreen} />
      </Drawer.Navigator>
      <ToastHost />
    </NavigationContainer>
  );
}
