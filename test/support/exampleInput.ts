import { randomUUID } from 'node:crypto';
import type { Endpoint } from '@evenhouse/core/contracts/endpoint';
import * as z from 'zod';

type Schema = z.core.JSONSchema.JSONSchema;

/** Values by field name, for what a schema cannot tell: which person, which currency. */
export type Hints = Record<string, unknown>;

function example(schema: Schema, field: string, hints: Hints, withOptional: boolean): unknown {
  if (field in hints) return hints[field];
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

/** A body with every field of the endpoint's contract, and a query with or without its filters. */
export function exampleInput(endpoint: Endpoint, hints: Hints, withFilters: boolean) {
  const of = (contract: z.ZodType | undefined, withOptional: boolean) =>
    contract &&
    example(
      z.toJSONSchema(contract, { io: 'input', unrepresentable: 'any' }),
      '',
      hints,
      withOptional,
    );
  return {
    query: of(endpoint.query, withFilters || endpoint.method !== 'get') as Hints | undefined,
    body: of(endpoint.body, true),
  };
}
