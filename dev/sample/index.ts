import { startTestServer, type TestServer } from '../../backend/test/support/server';
import { addAccount } from './account';
import { addBills } from './bills';
import { addChat } from './chat';
import { addChores } from './chores';
import { addContent } from './content';
import { addExpenses } from './expenses';
import { addHouse } from './house';
import { addPremium } from './premium';
import { moveIn, type Sample } from './sample';
import { addSettlements } from './settlements';
import { addTodos } from './todos';

// Photos need premium, and settling up needs debts.
const AREAS = [
  addPremium,
  addAccount,
  addHouse,
  addContent,
  addExpenses,
  addBills,
  addSettlements,
  addChores,
  addTodos,
  addChat,
];

export async function addSample(server: TestServer): Promise<Sample> {
  const sample = await moveIn(server);
  for (const addArea of AREAS) {
    server.clock.set(new Date());
    await addArea(sample);
  }
  server.clock.set(new Date());
  return sample;
}

/** Adds the sample to a database that has no users yet. */
export async function addSampleOnce(databaseUrl: string): Promise<void> {
  const server = await startTestServer({ settings: { DATABASE_URL: databaseUrl } });
  try {
    if (!(await server.app.db.maybeOne('SELECT 1 FROM users LIMIT 1'))) await addSample(server);
  } finally {
    await server.close();
  }
}
