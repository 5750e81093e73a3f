/** The part of expo-sqlite's database that storage uses. */
export interface Connection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameter: string): Promise<unknown>;
  getFirstAsync<Row>(sql: string): Promise<Row | null>;
}

/** For a query that always gives one row. */
export async function readRow<Row>(connection: Connection, sql: string): Promise<Row> {
  const row = await connection.getFirstAsync<Row>(sql);
  if (row === null) throw new Error(`No row from: ${sql}`);
  return row;
}

/**
 * On a full disk SQLite rolls back by itself, so ROLLBACK then fails. expo-sqlite's own
 * `withTransactionAsync` would report that failure in place of the cause.
 */
export async function inTransaction(
  connection: Connection,
  task: () => Promise<void>,
): Promise<void> {
  try {
    await connection.execAsync("BEGIN");
    await task();
    await connection.execAsync("COMMIT");
  } catch (error) {
    await Promise.allSettled([connection.execAsync("ROLLBACK")]);
    throw error;
  }
}
