import { DriveSyncStore } from '../../src/platform/drive/DriveSyncStore';

let accessTokenCount = 0;

/** Like Google Play services, returns its cached token, valid or not, until that token is cleared. */
export class FakeTokenProvider {
  hasConsent = true;
  consentScreenCount = 0;

  #server;
  #cachedAccessToken = null;

  constructor(server) {
    this.#server = server;
  }

  async getAccessToken(isInteractive) {
    if (this.#cachedAccessToken === null && !this.hasConsent && isInteractive) {
      this.consentScreenCount++;
      this.hasConsent = true;
    }
    if (this.#cachedAccessToken === null && this.hasConsent) {
      this.#cachedAccessToken = `accessToken${++accessTokenCount}`;
      this.#server.validAccessTokens.add(this.#cachedAccessToken);
    }
    return this.#cachedAccessToken;
  }

  async clearAccessToken(accessToken) {
    if (accessToken === this.#cachedAccessToken) {
      this.#cachedAccessToken = null;
    }
  }

  revokeConsent() {
    this.hasConsent = false;
    this.#server.validAccessTokens.delete(this.#cachedAccessToken);
  }
}

/** Creates one device's store on the account of `server`. */
export function createDriveStore(server, options = {}) {
  return new DriveSyncStore({
    baseUrl: server.baseUrl,
    tokenProvider: new FakeTokenProvider(server),
    device: { isInForeground: () => true },
    ...options,
  });
}
