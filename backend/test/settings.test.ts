import { expect, test } from 'vitest';
import { parseSettings } from '../src/config/settings';

const required = {
  DATABASE_URL: 'postgres://127.0.0.1/evenhouse',
  PUBLIC_URL: 'https://home.example.test/',
  JWT_SECRET: 'x'.repeat(32),
  SMTP_URL: 'smtp://127.0.0.1:25',
  MAIL_FROM: 'hello@example.test',
};

test.each(Object.keys(required))('%s has no default', (name) => {
  expect(() => parseSettings({ ...required, [name]: '' })).toThrow(`${name}: is missing`);
});

test.each([
  ['JWT_SECRET', 'short'],
  ['PORT', 'eighty'],
  ['PUBLIC_URL', 'home.example.test'],
  ['OIDC_PROVIDERS', '[{'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => parseSettings({ ...required, [name]: value })).toThrow(`${name}:`);
});

test('trusts no proxy unless given a count or addresses', () => {
  const trusted = (TRUST_PROXY?: string) => parseSettings({ ...required, TRUST_PROXY }).TRUST_PROXY;
  expect([trusted(), trusted('2'), trusted('loopback')]).toEqual([0, 2, 'loopback']);
});
