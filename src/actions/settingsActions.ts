import { fail, succeed, type Result } from '../domain/result';
import type { AppContext } from './AppContext';

export function setVisibleHours(
  context: AppContext,
  visibleStartHour: number,
  visibleEndHour: number,
): Result<null, 'startNotBeforeEnd'> {
  if (visibleStartHour >= visibleEndHour) {
    return fail('startNotBeforeEnd');
  }
  context.stores.settings.setState({ visibleStartHour, visibleEndHour });
  return succeed(null);
}
