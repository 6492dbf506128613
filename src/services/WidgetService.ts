export interface WidgetService {
  /** Replaces the snapshot file atomically with `snapshotJson`, then reloads the widgets. */
  publishSnapshot(snapshotJson: string): Promise<void>;
}
