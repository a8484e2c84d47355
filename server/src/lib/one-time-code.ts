import { randomInt } from 'node:crypto';

import { hashToken } from './tokens.js';

/** Crockford's base 32, which omits the letters that read as digits. */
const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const CODE_GROUP_COUNT = 3;
const CODE_GROUP_LENGTH = 4;

function createCodeGroup(): string {
  return Array.from({ length: CODE_GROUP_LENGTH }, () =>
    CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length)),
  ).join('');
}

/** Returns 60 random bits in a form that a person can read aloud and type. */
export function createCode(): string {
  return Array.from({ length: CODE_GROUP_COUNT }, createCodeGroup).join('-');
}

/** Ignores case and separators, and reads O as 0 and I or L as 1. */
export function hashCode(code: string): string {
  const characters = code.toUpperCase().replace(/[^0-9A-Z]/g, '');
  return hashToken(characters.replace(/O/g, '0').replace(/[IL]/g, '1'));
}
