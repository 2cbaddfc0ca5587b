import type { TestServer } from './server';

/** Takes the oldest mail to this address and answers with the code in it. */
export async function takeCode(
  { inbox }: Pick<TestServer, 'inbox'>,
  address: string,
): Promise<string> {
  const { text } = await inbox.take(address);
  const code = /^\d{6}$/m.exec(text)?.[0];
  if (!code) throw new Error(`This mail holds no code: ${text}`);
  return code;
}

export function otherCode(code: string): string {
  return code === '000000' ? '000001' : '000000';
}
