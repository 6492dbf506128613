export class FakeFileStore {}
