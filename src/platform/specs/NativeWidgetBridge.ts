import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Replaces the snapshot file atomically with `snapshotJson`, then reloads the widgets. */
  publishSnapshot(snapshotJson: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeWidgetBridge');
