import * as v from 'valibot';

import type { SyncErrorCode } from '../../services/SyncStore';
import { DriveError } from './DriveError';

export interface TokenProvider {
  /** Resolves with null if the user has not consented. Consent UI may appear only if `isInteractive`. */
  getAccessToken(isInteractive: boolean): Promise<string | null>;
  /** Discards a token that Drive rejected, so that the next `getAccessToken` does not return it. */
  clearAccessToken(accessToken: string): Promise<void>;
}

export interface DriveConnection {
  baseUrl: string;
  tokenProvider: TokenProvider;
  /** The limit for one request, including its response body. */
  timeoutMs: number;
}

interface DriveRequest {
  method: 'GET' | 'POST' | 'DELETE';
  path: string;
  query?: Record<string, string>;
  headers?: Record<string, string>;
  body?: string;
  isInteractive?: boolean;
}

interface DriveResponse {
  status: number;
  text: string;
  retryAfterMs: number | undefined;
}

const ERROR_BY_FORBIDDEN_REASON: Record<string, SyncErrorCode> = {
  dailyLimitExceeded: 'retryLater',
  insufficientPermissions: 'signedOut',
  rateLimitExceeded: 'retryLater',
  storageQuotaExceeded: 'storageFull',
  userRateLimitExceeded: 'retryLater',
};

const errorBodySchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ error: v.object({ errors: v.tuple([v.object({ reason: v.string() })]) }) }),
);

function getErrorCode({ status, text }: DriveResponse): SyncErrorCode {
  if (status === 401) {
    return 'signedOut';
  }
  if (status === 429 || status >= 500) {
    return 'retryLater';
  }
  const body = v.safeParse(errorBodySchema, text);
  if (status === 403 && body.success) {
    return ERROR_BY_FORBIDDEN_REASON[body.output.error.errors[0].reason] ?? 'unknown';
  }
  return 'unknown';
}

async function fetchWithTimeout(
  { baseUrl, timeoutMs }: DriveConnection,
  { method, path, query, headers, body }: DriveRequest,
  accessToken: string,
): Promise<DriveResponse> {
  const url = baseUrl + path + (query ? `?${new URLSearchParams(query).toString()}` : '');
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    const response = await fetch(url, {
      method,
      headers: { ...headers, Authorization: `Bearer ${accessToken}` },
      body,
      signal: controller.signal,
    });
    const retryAfterSeconds = Number(response.headers.get('Retry-After'));
    return {
      status: response.status,
      text: await response.text(),
      retryAfterMs: retryAfterSeconds > 0 ? retryAfterSeconds * 1000 : undefined,
    };
  } catch {
    throw new DriveError('offline');
  } finally {
    clearTimeout(timer);
  }
}

async function fetchWithToken(connection: DriveConnection, request: DriveRequest): Promise<DriveResponse> {
  const accessToken = await connection.tokenProvider.getAccessToken(request.isInteractive ?? false);
  if (accessToken === null) {
    throw new DriveError('signedOut');
  }
  const response = await fetchWithTimeout(connection, request, accessToken);
  if (response.status === 401) {
    await connection.tokenProvider.clearAccessToken(accessToken);
  }
  return response;
}

/**
 * Returns the response body, or null for status 404. Throws a `DriveError` for any other failure.
 * Only a rejected access token is retried, once; the sync engine owns all other retries and their backoff.
 */
export async function sendRequest(
  connection: DriveConnection,
  request: DriveRequest,
): Promise<string | null> {
  let response = await fetchWithToken(connection, request);
  if (response.status === 401) {
    response = await fetchWithToken(connection, request);
  }
  if (response.status === 404) {
    return null;
  }
  if (response.status >= 300) {
    throw new DriveError(getErrorCode(response), response.retryAfterMs);
  }
  return response.text;
}
