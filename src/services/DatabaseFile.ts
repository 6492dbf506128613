import type { AppSchema, DatabaseAdapter } from '@nozbe/watermelondb';
import type { SchemaMigrations } from '@nozbe/watermelondb/Schema/migrations';

export interface OpenOptions {
  schema: AppSchema;
  migrations: SchemaMigrations;
  /** Verifies every page, in time linear in the file size. Otherwise only the first rows of each table are read. */
  shouldCheckIntegrity: boolean;
}

export interface DatabaseFile {
  /** Reads the schema version without opening the database; 0 if there is no file. Rejects if the file is unreadable. */
  readVersion(): Promise<number>;
  /** Opens the database, and creates or migrates it as needed. If it rejects, the file is unchanged. */
  open(options: OpenOptions): Promise<DatabaseAdapter>;
  /** Moves the file to the archive under `archiveName`, so that the next `open` creates an empty database. */
  archive(archiveName: string): Promise<void>;
}
