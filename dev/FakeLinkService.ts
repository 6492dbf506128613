export class FakeLinkService {}
