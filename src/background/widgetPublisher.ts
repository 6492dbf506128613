import type { AppContext } from '../actions/AppContext';
import type { BackgroundTask } from './BackgroundTask';

export function createWidgetPublisher(_context: AppContext): BackgroundTask {
  return { start() {}, async stop() {} };
}
