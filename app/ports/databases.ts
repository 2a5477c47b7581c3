/** One SQLite connection. */
export interface SqlConnection {
  /** Runs one statement. Each row is its values in column order. */
  query(sql: string, params: unknown[]): Promise<unknown[][]>;
  /** Runs any number of statements, with no parameters and no result. */
  exec(script: string): Promise<void>;
}

export interface Databases {
  /** The user's own data. */
  openLibrary(): Promise<SqlConnection>;
  /** The read-only Bible and reflection plan that ship with the app. */
  openBundled(): Promise<SqlConnection>;
}
