import { OK } from '@evenhouse/core/contracts/fields';
import {
  createImport,
  exportLedger,
  listImports,
  previewImport,
  previewImportUndo,
  undoImport,
} from '@evenhouse/core/contracts/imports';
import { pageOfImports } from '../models/imports';
import { ledgerAsCsv } from '../services/imports/exportLedger';
import { describePlan, planImport } from '../services/imports/planImport';
import { readLedgerFile } from '../services/imports/readLedgerFile';
import { runImport } from '../services/imports/runImport';
import { previewUndo, takeBackImport } from '../services/imports/undoImport';
import { requestLanguage, translator } from '../services/translate';
import { route, type Route } from './route';

export const importsRouter: Route[] = [
  route(previewImport, async ({ req, write, body, query }) => {
    const file = await readLedgerFile(body, query.dateOrder);
    return describePlan(
      await write((tx) => planImport(tx, file, query)),
      translator(requestLanguage(req)),
    );
  }),
  route(createImport, async ({ write, body, query }) => {
    const file = await readLedgerFile(body, query.dateOrder);
    return write((tx) => runImport(tx, file, query));
  }),
  route(listImports, ({ app, houseId, query }) => pageOfImports(app.db, houseId, query.cursor)),
  route(previewImportUndo, ({ app, houseId, params }) => previewUndo(app.db, houseId, params.id)),
  route(undoImport, async ({ write, params, query }) => {
    await write((tx) => takeBackImport(tx, params.id, query));
    return OK;
  }),
  route(exportLedger, async ({ res, write }) => {
    const csv = await write(ledgerAsCsv);
    res.attachment('evenhouse.csv').send(csv);
  }),
];
