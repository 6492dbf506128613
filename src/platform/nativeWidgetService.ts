import type { WidgetService } from '../services/WidgetService';
import NativeWidgetBridge from './specs/NativeWidgetBridge';

export const nativeWidgetService: WidgetService = {
  publishSnapshot: (snapshotJson) => NativeWidgetBridge.publishSnapshot(snapshotJson),
};
