/** A source of deep link URLs. The URLs are not validated. */
export interface LinkService {
  /** Returns the URL that launched the app, or null. */
  getInitialUrl(): Promise<string | null>;
  /** `listener` receives the URLs that arrive while the app is running. Returns the function that unsubscribes. */
  subscribeToUrls(listener: (url: string) => void): () => void;
}
