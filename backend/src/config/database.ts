import type pg from 'pg';

/** Runs SQL as named prepared statements, so pass constant text and put every value in `values`. */
export interface Db {
  many<Row>(sql: string, values?: unknown[]): Promise<Row[]>;
  one<Row>(sql: string, values?: unknown[]): Promise<Row>;
  maybeOne<Row>(sql: string, values?: unknown[]): Promise<Row | undefined>;
  /** Answers with the number of rows changed. */
  run(sql: string, values?: unknown[]): Promise<number>;
}

export interface Database extends Db {
  transaction<Result>(work: (db: Db) => Promise<Result>): Promise<Result>;
}

const statementNames = new Map<string, string>();

function statementName(sql: string): string {
  const name = statementNames.get(sql) ?? `s${statementNames.size}`;
  statementNames.set(sql, name);
  return name;
}

function dbOn(connection: pg.Pool | pg.PoolClient): Db {
  // pg's promises and result objects land in V8's old generation, and would keep every row alive
  // until a full collection. Hence the callback, and moving the rows out of the result.
  const query = (text: string, values: unknown[] = []): Promise<pg.QueryResult> =>
    new Promise((resolve, reject) => {
      connection.query({ name: statementName(text), text, values }, (error, result) =>
        error ? reject(error) : resolve(result),
      );
    });
  const many = async <Row>(sql: string, values?: unknown[]): Promise<Row[]> =>
    (await query(sql, values)).rows.splice(0) as Row[];
  return {
    many,
    maybeOne: async <Row>(sql: string, values?: unknown[]) => (await many<Row>(sql, values))[0],
    one: async <Row>(sql: string, values?: unknown[]): Promise<Row> => {
      const [row] = await many<Row>(sql, values);
      if (row === undefined) throw new Error(`Expected a row from: ${sql}`);
      return row;
    },
    run: async (sql, values) => (await query(sql, values)).rowCount ?? 0,
  };
}

export function createDatabase(pool: pg.Pool): Database {
  return {
    ...dbOn(pool),
    async transaction<Result>(work: (db: Db) => Promise<Result>): Promise<Result> {
      const client = await pool.connect();
      let broken = false;
      try {
        await client.query('BEGIN');
        const result = await work(dbOn(client));
        await client.query('COMMIT');
        return result;
      } catch (error) {
        await client.query('ROLLBACK').catch(() => (broken = true));
        throw error;
      } finally {
        client.release(broken);
      }
    },
  };
}
