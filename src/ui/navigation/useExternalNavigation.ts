import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';

import type { RouteParams } from './routes';

export function useExternalNavigation(_navigationRef: NavigationContainerRefWithCurrent<RouteParams>): void {}
