export class FakeNotificationService {
  constructor(_options: { permission?: 'granted' | 'denied' } = {}) {}
}
