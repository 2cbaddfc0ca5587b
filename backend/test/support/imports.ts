import { randomUUID } from 'node:crypto';
import { createImport, previewImport } from '@evenhouse/core/contracts/imports';
import type { TestUser } from './server';

export const HEADER = 'Date,Description,Category,Cost,Currency,Ana,Ben,Cleo';

export const SPRING_ROWS = [
  '2026-03-02,March rent,Rent,1260.00,EUR,840.00,-420.00,-420.00',
  '2026-03-09,Cleo paid Ana,Payment,400.00,EUR,-400.00,0.00,400.00',
  '2026-03-21,Market,Groceries,20.00,EUR,-6.67,13.33,-6.66',
  '2026-03-21,Market,Groceries,20.00,EUR,-6.67,13.33,-6.66',
];
export const SPRING_NETS = [42666, -39334, -3332];

export const csvOf = (rows: string[], header = HEADER) => [header, '', ...rows, ''].join('\n');

export const SPRING = csvOf([
  ...SPRING_ROWS,
  '',
  '2026-04-01,Total balance, , ,EUR,426.66,-393.34,-33.32',
]);

export function preview(
  admin: TestUser,
  body: string | Buffer,
  query: Record<string, unknown> = {},
) {
  return admin.call(previewImport, { body, query });
}

export function importFile(
  admin: TestUser,
  body: string | Buffer,
  query: Record<string, unknown> = {},
) {
  return admin.call(createImport, { body, query: { clientId: randomUUID(), ...query } });
}
