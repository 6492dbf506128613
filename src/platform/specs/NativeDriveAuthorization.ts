import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** A rejection's `code` is a decimal `CommonStatusCodes` value of Google Play services, or "unknown". */
export interface Spec extends TurboModule {
  /**
   * Resolves with an access token for the `drive.appdata` scope, or with null if the user has not consented.
   * The consent screen appears only if `isInteractive`.
   */
  authorize(isInteractive: boolean): Promise<string | null>;
  /** Removes `accessToken` from the cache of Google Play services. */
  clearToken(accessToken: string): Promise<void>;
}

/** Null on iOS, which does not implement the module. */
export default TurboModuleRegistry.get<Spec>('NativeDriveAuthorization');
