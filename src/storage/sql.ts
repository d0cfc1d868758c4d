import type { Connection, SqlValue } from '@/device/device';

/** What a queued task may do with the connection. */
export type Sql = Pick<Connection, 'execAsync' | 'runAsync' | 'getAllAsync'>;

/** Column values by column name. Names come from the source code, never from user input. */
export type Row = Readonly<Record<string, SqlValue>>;

/** Runs a query that always returns one row, such as an aggregate. */
export async function selectRow<T>(sql: Sql, source: string, params: SqlValue[] = []): Promise<T> {
  const [row] = await sql.getAllAsync<T>(source, params);
  if (row === undefined) throw new Error(`Expected 1 row, received 0: ${source}`);
  return row;
}

function serializeRows(rows: readonly Row[], columns: readonly string[]): string {
  return JSON.stringify(rows.map((row) => columns.map((column) => row[column])));
}

/** Inserts any number of rows with one statement, which avoids a round trip per row. */
export async function insertRows(
  sql: Sql,
  table: string,
  rows: readonly Row[],
  onConflict: 'ABORT' | 'IGNORE' | 'REPLACE' = 'ABORT',
): Promise<void> {
  if (!rows[0]) return;
  const columns = Object.keys(rows[0]);
  await sql.runAsync(
    `INSERT OR ${onConflict} INTO ${table} (${columns.join()})
     SELECT ${columns.map((_, index) => `value ->> ${index}`).join()} FROM json_each(?)`,
    [serializeRows(rows, columns)],
  );
}

/** Updates any number of rows, identified by their `id` column, with one statement. */
export async function updateRows(
  sql: Sql,
  table: string,
  rows: readonly (Row & { id: string })[],
): Promise<void> {
  if (!rows[0]) return;
  const columns = Object.keys(rows[0]).filter((column) => column !== 'id');
  await sql.runAsync(
    `UPDATE ${table}
     SET ${columns.map((column, index) => `${column} = input.value ->> ${index + 1}`).join()}
     FROM json_each(?) AS input WHERE ${table}.id = input.value ->> 0`,
    [serializeRows(rows, ['id', ...columns])],
  );
}
