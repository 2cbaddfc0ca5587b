import type { TestServer } from './server';

/** Searches every column of every table, so a table added later is covered by itself. */
export async function tablesHolding(server: TestServer, ...texts: string[]) {
  const { db } = server.app;
  const tables = await db.many<{ name: string }>(
    `SELECT format('%I.%I', schemaname, tablename)::regclass::text AS name FROM pg_tables
     WHERE schemaname NOT IN ('pg_catalog', 'information_schema') ORDER BY 1`,
  );
  const patterns = texts.map((text) => `%${text}%`);
  const holding = [];
  for (const { name } of tables) {
    if (
      await db.maybeOne(`SELECT 1 FROM ${name} whole_row WHERE whole_row::text ILIKE ANY ($1)`, [
        patterns,
      ])
    )
      holding.push(name);
  }
  return holding;
}
