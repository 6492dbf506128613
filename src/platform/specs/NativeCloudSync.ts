import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

/**
 * The CloudKit private database. Each method resolves with the JSON text of a `CloudResult`, also after
 * a CloudKit error. `cloudKitTypes.ts` declares the JSON types.
 */
export interface Spec extends TurboModule {
  /** The value is a `CloudAccount`. */
  getAccount(): Promise<string>;
  /** Saves the record zone and its subscription. The value is `true`. */
  prepareZone(): Promise<string>;
  /** Takes an array of `CloudRecord`. The value is an array of `CloudSaveResult`, in any order. */
  saveRecords(recordsJson: string): Promise<string>;
  /** An empty `token` fetches from the start. The value is a `CloudChangePage`. */
  fetchChanges(token: string): Promise<string>;
  /** The event's value is the cause: `records` or `account`. */
  readonly onRemoteChange: CodegenTypes.EventEmitter<string>;
}

/** Null on Android, which loads the same source but has no such module. */
export default TurboModuleRegistry.get<Spec>('NativeCloudSync');
