import type { WidgetSnapshot } from '../src/domain/widgetSnapshotTypes';
import type { WidgetService } from '../src/services/WidgetService';

/** Keeps the last published snapshot in memory. */
export class FakeWidgetService implements WidgetService {
  snapshot: WidgetSnapshot | null = null;
  publishCount = 0;
  /** If set, `publishSnapshot` rejects with it. */
  error: Error | null = null;

  async publishSnapshot(snapshotJson: string): Promise<void> {
    if (this.error) {
      throw this.error;
    }
    this.snapshot = JSON.parse(snapshotJson);
    this.publishCount++;
  }
}
