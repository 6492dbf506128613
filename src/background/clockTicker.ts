import type { AppContext } from '../actions/AppContext';
import { MS_PER_MINUTE } from '../domain/dates';
import { readTimeState } from '../stores/timeStore';
import type { BackgroundTask } from './BackgroundTask';

/** Updates the time store each minute and on foreground. A view that was on today follows the date change. */
export function createClockTicker({ services, stores }: AppContext): BackgroundTask {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribe: (() => void) | undefined;

  function updateTime() {
    const previousToday = stores.time.getState().today;
    const time = readTimeState(services);
    stores.time.setState(time);
    if (time.today !== previousToday && stores.view.getState().selectedDate === previousToday) {
      stores.view.setState({ selectedDate: time.today });
    }
    clearTimeout(timer);
    timer = setTimeout(updateTime, MS_PER_MINUTE - (services.clock.getNowMs() % MS_PER_MINUTE));
  }

  return {
    start() {
      updateTime();
      unsubscribe = services.device.subscribeToForeground(updateTime);
    },
    async stop() {
      clearTimeout(timer);
      unsubscribe?.();
    },
  };
}
