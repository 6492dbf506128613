import * as v from 'valibot';

import type { SyncErrorCode } from '../../services/SyncStore';
import NativeDriveAuthorization, { type Spec } from '../specs/NativeDriveAuthorization';
import { DriveError } from './DriveError';
import type { TokenProvider } from './driveRequest';

/** The keys are `CommonStatusCodes` values of Google Play services. */
const ERROR_BY_STATUS_CODE: Record<string, SyncErrorCode> = {
  4: 'signedOut', // SIGN_IN_REQUIRED
  5: 'signedOut', // INVALID_ACCOUNT
  7: 'offline', // NETWORK_ERROR
  8: 'retryLater', // INTERNAL_ERROR
  15: 'retryLater', // TIMEOUT
  16: 'signedOut', // CANCELED
  17: 'signedOut', // API_NOT_CONNECTED: the device has no Google Play services.
};

const rejectionSchema = v.object({ code: v.string() });

async function callModule<Value>(call: (module: Spec) => Promise<Value>): Promise<Value> {
  if (!NativeDriveAuthorization) {
    throw new Error('Missing native module: NativeDriveAuthorization; expected an Android build');
  }
  try {
    return await call(NativeDriveAuthorization);
  } catch (error) {
    const errorCode = v.is(rejectionSchema, error) ? ERROR_BY_STATUS_CODE[error.code] : undefined;
    throw new DriveError(errorCode ?? 'unknown');
  }
}

/** Google Play services caches and refreshes the access token, so the app keeps no copy. */
export const nativeTokenProvider: TokenProvider = {
  getAccessToken: (isInteractive) => callModule((module) => module.authorize(isInteractive)),
  clearAccessToken: (accessToken) => callModule((module) => module.clearToken(accessToken)),
};
