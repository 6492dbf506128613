import { useTrueSheet } from '@lodev09/react-native-true-sheet';
import { DrawerActions, type NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

import { formatDate } from '../../domain/dateLabels';
import { parseDeepLink, type LinkTarget } from '../../domain/deepLinks';
import { readTimeState } from '../../stores/timeStore';
import { useApp } from '../hooks/useApp';
import { useOverlayStore, type OverlayState } from '../overlays/overlayStore';
import { useToast } from '../overlays/useToast';
import type { RouteParams } from './routes';

/**
 * Opens deep links and notification presses, at launch and while running. Navigation unmounts the
 * current screen and its sheets, so a link that arrives during unsaved input is deferred until
 * every sheet has closed.
 */
export function useExternalNavigation(navigationRef: NavigationContainerRefWithCurrent<RouteParams>): void {
  const { services, stores } = useApp();
  const overlayStore = useOverlayStore();
  const toast = useToast();
  const { dismissAll } = useTrueSheet();
  const deferredTarget = useRef<LinkTarget | null>(null);

  async function openTarget({ period, date }: LinkTarget) {
    deferredTarget.current = null;
    await dismissAll();
    stores.view.setState({ selectedDate: date });
    navigationRef.navigate(period);
    navigationRef.dispatch(DrawerActions.closeDrawer());
  }

  const handleUrl = useEffectEvent((url: string) => {
    // A link can precede the foreground event. With a stale `today`, the clock ticker would then
    // move a link to yesterday on to the current date.
    const time = readTimeState(services);
    stores.time.setState(time);
    const target = parseDeepLink(url, time.today);
    if (overlayStore.getState().dirtySheetCount === 0) {
      openTarget(target);
    } else {
      deferredTarget.current = target;
      toast.show(`Finish here to open ${formatDate(target.date, time.today)}`);
    }
  });

  const handleOverlayChange = useEffectEvent(({ openSheetCount }: OverlayState) => {
    if (deferredTarget.current && openSheetCount === 0) {
      openTarget(deferredTarget.current);
    }
  });

  useEffect(() => {
    const sources = [services.links, services.notifications];
    const unsubscribers = [
      overlayStore.subscribe((state) => handleOverlayChange(state)),
      ...sources.map((source) => source.subscribeToUrls((url) => handleUrl(url))),
    ];
    for (const source of sources) {
      source.getInitialUrl().then(
        (url) => url !== null && handleUrl(url),
        (error: unknown) => console.warn('getInitialUrl failed', error),
      );
    }
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [services, overlayStore]);
}
