import type { Language } from '@evenhouse/core/locales/languages';
import type { Request } from 'express';
import { ipKeyGenerator } from 'express-rate-limit';
import { requestLanguage } from './translate';

/** What is known of a caller before they have signed in. */
export interface Visitor {
  /** An IPv4 address, or an IPv6 network: one household holds a whole range of those. */
  ip: string;
  language: Language;
}

export function visitorOf(req: Request): Visitor {
  return { ip: ipKeyGenerator(req.ip ?? ''), language: requestLanguage(req) };
}
