export type FileStore = object;
