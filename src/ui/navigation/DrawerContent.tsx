import { useDrawerStatus, type DrawerContentComponentProps } from '@react-navigation/drawer';
import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Columns3 from 'lucide-react-native/icons/columns-3';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import Palette from 'lucide-react-native/icons/palette';
import Rows3 from 'lucide-react-native/icons/rows-3';
import Settings from 'lucide-react-native/icons/settings';
import { Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PERIODS } from '../../domain/periods';
import { AppLogo } from '../components/AppLogo';
import { Icon } from '../components/Icon';
import { COMPACT_TEXT_SCALE, Text } from '../components/Text';
import { useLayout } from '../hooks/useLayout';
import { SyncAlertBadge } from '../sync/SyncAlertBadge';
import { useSyncAlert } from '../sync/useSyncAlert';
import { DrawerSummary } from './DrawerSummary';
import { ROUTE_TITLES, type RouteName } from './routes';

const ROUTE_ICONS: Record<RouteName, LucideIcon> = {
  day: Rows3,
  week: Columns3,
  month: CalendarDays,
  year: Grid3x3,
  activities: Palette,
  templates: LayoutTemplate,
  settings: Settings,
};

const SECONDARY_ROUTES = ['activities', 'templates', 'settings'] as const;

interface DrawerItemProps {
  routeName: RouteName;
  isSelected: boolean;
  isRail: boolean;
  onPress(): void;
}

function DrawerItem({ routeName, isSelected, isRail, onPress }: DrawerItemProps) {
  const tone = isSelected ? 'accent' : 'text';
  const syncAlert = useSyncAlert();
  const isSettings = routeName === 'settings';
  const icon = <Icon icon={ROUTE_ICONS[routeName]} tone={tone} />;
  return (
    <Pressable
      role="tab"
      aria-label={ROUTE_TITLES[routeName]}
      aria-selected={isSelected}
      accessibilityHint={isSettings ? syncAlert : undefined}
      className={`items-center rounded-2xl active:opacity-60 ${isRail ? 'gap-1 py-2.5' : 'min-h-12 flex-row gap-3.5 px-3.5'} ${isSelected ? 'bg-surface-muted' : ''}`}
      onPress={onPress}
    >
      {isSettings ? <SyncAlertBadge>{icon}</SyncAlertBadge> : icon}
      <Text
        variant={isRail ? 'caption' : 'body'}
        weight="semibold"
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={isRail ? COMPACT_TEXT_SCALE : 1.8}
      >
        {ROUTE_TITLES[routeName]}
      </Text>
    </Pressable>
  );
}

export function DrawerContent({ state, navigation }: DrawerContentComponentProps) {
  const insets = useSafeAreaInsets();
  const { isTablet, isWideTablet } = useLayout();
  const isVisible = useDrawerStatus() === 'open' || isTablet;
  const isRail = isTablet && !isWideTablet;

  const renderItem = (routeName: RouteName) => (
    <DrawerItem
      key={routeName}
      routeName={routeName}
      isSelected={state.routes[state.index]?.name === routeName}
      isRail={isRail}
      onPress={() => {
        navigation.navigate(routeName);
        navigation.closeDrawer();
      }}
    />
  );

  return (
    <ScrollView aria-hidden={!isVisible} contentContainerClassName="grow">
      <View
        className={`grow ${isRail ? 'px-1.5' : 'px-3'}`}
        style={{ paddingTop: insets.top + 16, paddingBottom: insets.bottom + 20, marginLeft: insets.left }}
      >
        <View className={`flex-row items-center gap-3 pb-5 ${isRail ? 'justify-center' : 'px-3'}`}>
          <AppLogo size={44} />
          {!isRail && (
            <Text variant="heading" className="flex-1">
              Color Blocks
            </Text>
          )}
        </View>
        <View role="tablist" className="grow">
          {PERIODS.map(renderItem)}
          <View className="m-3 h-px bg-border" />
          {SECONDARY_ROUTES.map(renderItem)}
        </View>
        {!isRail && <DrawerSummary isVisible={isVisible} />}
      </View>
    </ScrollView>
  );
}
