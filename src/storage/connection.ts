/** The part of expo-sqlite's database that storage uses. */
export interface Connection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameter: string): Promise<unknown>;
  getFirstAsync<Row>(sql: string): Promise<Row | null>;
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
}

/** For a query that always gives one row. */
export async function readRow<Row>(connection: Connection, sql: string): Promise<Row> {
  const row = await connection.getFirstAsync<Row>(sql);
  if (row === null) throw new Error(`No row from: ${sql}`);
  return row;
}
