import { randomUUID } from 'node:crypto';
import type { Endpoint } from '@evenhouse/core/contracts/endpoint';
import * as z from 'zod';

type Schema = z.core.JSONSchema.JSONSchema;

/** Values by field name, for what a schema cannot tell: which person, which currency. */
export type Hints = (field: string) => unknown;

function example(schema: Schema, field: string, hints: Hints, withOptional: boolean): unknown {
  const hinted = hints(field);
  if (hinted !== undefined) return hinted;
  const [variant] = schema.anyOf ?? schema.oneOf ?? [];
  if (variant) return example(variant, field, hints, withOptional);
  if (schema.const !== undefined) return schema.const;
  if (schema.enum) return schema.enum[0];
  switch ([schema.type].flat()[0]) {
    case 'object':
      return Object.fromEntries(
        Object.entries(schema.properties ?? {})
          .filter(([name]) => withOptional || schema.required?.includes(name))
          .map(([name, inner]) => [name, example(inner as Schema, name, hints, withOptional)]),
      );
    case 'array':
      return [example((schema.items ?? {}) as Schema, `${field}[]`, hints, withOptional)];
    case 'integer':
    case 'number':
      return Math.max(schema.minimum ?? 1, 1);
    case 'boolean':
      return false;
    default:
      if (schema.format === 'uuid') return randomUUID();
      if (schema.format === 'date') return new Date().toISOString().slice(0, 10);
      if (schema.format === 'date-time') return new Date().toISOString();
      return 'Example'.padEnd(schema.minLength ?? 0, 'e').slice(0, schema.maxLength);
  }
}

/** A query and a body that follow the endpoint's contract. */
export function exampleInput(endpoint: Endpoint, hints: Hints, withOptional = false) {
  const of = (contract?: z.ZodType) =>
    contract &&
    example(
      z.toJSONSchema(contract, { io: 'input', unrepresentable: 'any' }),
      '',
      hints,
      withOptional,
    );
  return {
    query: of(endpoint.query) as Record<string, unknown> | undefined,
    body: of(endpoint.body),
  };
}
