import type { SyncErrorCode } from '../../services/SyncStore';

/** An expected failure of a request. `DriveSyncStore` converts it to a `SyncFailure`. */
export class DriveError extends Error {
  constructor(
    readonly code: SyncErrorCode,
    readonly retryAfterMs?: number,
  ) {
    super(`Drive request failed with code: ${code}`);
  }
}
