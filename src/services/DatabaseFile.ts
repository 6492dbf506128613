import type { AppSchema, DatabaseAdapter } from '@nozbe/watermelondb';
import type { SchemaMigrations } from '@nozbe/watermelondb/Schema/migrations';

export interface DatabaseFile {
  /** Reads the schema version without opening the database; 0 if there is no file. Rejects if the file is unreadable. */
  readVersion(): Promise<number>;
  /** Opens the database, and creates or migrates it as needed. */
  open(options: { schema: AppSchema; migrations: SchemaMigrations }): Promise<DatabaseAdapter>;
}
