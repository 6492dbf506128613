export class FakeLinkService {
  constructor(_options: { initialUrl?: string } = {}) {}
}
