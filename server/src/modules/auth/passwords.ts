import argon2 from 'argon2';

/** OWASP's recommended argon2id parameters: 19 MiB, two passes, one lane. */
const HASH_OPTIONS = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

export function hashPassword(password: string): Promise<string> {
  return argon2.hash(password.normalize('NFKC'), HASH_OPTIONS);
}

/** Takes as long for a null `passwordHash`, so timing does not reveal which accounts exist. */
export async function verifyPassword(
  passwordHash: string | null,
  password: string,
): Promise<boolean> {
  if (passwordHash !== null) return argon2.verify(passwordHash, password.normalize('NFKC'));
  await hashPassword(password);
  return false;
}
