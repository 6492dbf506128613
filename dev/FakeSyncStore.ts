export class FakeSyncStore {}
