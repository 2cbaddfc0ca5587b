import bcrypt from 'bcrypt';

const COST = 11;

export function hashPassword(password: string): Promise<string> {
  return bcrypt.hash(password, COST);
}

/** Takes as long without a hash as with one, so that timing does not reveal who has an account. */
export async function passwordMatches(password: string, hash?: string | null): Promise<boolean> {
  if (hash) return bcrypt.compare(password, hash);
  await hashPassword(password);
  return false;
}
