import type { AppContext } from '../../actions/AppContext';
import type { BackgroundTask } from '../BackgroundTask';

export function createSyncEngine(_context: AppContext): BackgroundTask {
  return { start() {}, async stop() {} };
}
