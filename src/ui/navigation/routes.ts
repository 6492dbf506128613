import type { DrawerNavigationProp } from '@react-navigation/drawer';
import { useNavigation } from '@react-navigation/native';

import type { Period } from '../../domain/periods';

export type RouteName = Period | 'activities' | 'templates' | 'settings';

export type RouteParams = Record<RouteName, undefined>;

export const ROUTE_TITLES: Record<RouteName, string> = {
  day: 'Day',
  week: 'Week',
  month: 'Month',
  year: 'Year',
  activities: 'Activities',
  templates: 'Templates',
  settings: 'Settings',
};

export function useAppNavigation(): DrawerNavigationProp<RouteParams> {
  return useNavigation();
}
