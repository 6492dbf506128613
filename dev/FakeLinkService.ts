import type { LinkService } from '../src/services/LinkService';
import { Emitter } from './Emitter';

export class FakeLinkService implements LinkService {
  private readonly initialUrl: string | null;
  private readonly urls = new Emitter<string>();

  subscribeToUrls = this.urls.subscribe;
  emitUrl = this.urls.emit;

  constructor({ initialUrl }: { initialUrl?: string } = {}) {
    this.initialUrl = initialUrl ?? null;
  }

  async getInitialUrl(): Promise<string | null> {
    return this.initialUrl;
  }
}
