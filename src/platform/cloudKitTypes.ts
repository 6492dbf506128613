// The JSON of `NativeCloudSync`. Swift declares the same types, and a test compares the declarations.

export type CloudResult<Value> = { value: Value } | { error: CloudError };

export interface CloudAccount {
  /** The name of a `CKAccountStatus`. */
  status: string;
  /** The user record name. Present only if `status` is `available`. */
  id?: string;
}

export interface CloudError {
  /** The name of a `CKError.Code`, or `other`. */
  code: string;
  message: string;
  retryAfterSeconds?: number;
}

export interface CloudRecord {
  id: string;
  /** The record type in the CloudKit schema. */
  recordType: string;
  /** Empty if the record has no payload field. */
  payload: string;
  changeTag?: string;
}

/** Has `changeTag` after a save, and otherwise `error`. A conflict also has `serverRecord`. */
export interface CloudSaveResult {
  id: string;
  changeTag?: string;
  error?: CloudError;
  serverRecord?: CloudRecord;
}

export interface CloudChangePage {
  records: CloudRecord[];
  token: string;
  hasMore: boolean;
}
