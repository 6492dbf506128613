import type { WidgetService } from '../src/services/WidgetService';

export class FakeWidgetService implements WidgetService {
  async publishSnapshot(_snapshotJson: string): Promise<void> {}
}
