import { randomInt } from 'node:crypto';
import { customAlphabet } from 'nanoid';

/** Short, since every phone holds a copy of each bin's and item's id. 71 random bits. */
export const newId: () => string = customAlphabet('0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz', 12);

export function newEpoch(): number {
  return randomInt(1, 2 ** 47);
}

export function randomDigits(length: number): string {
  return String(randomInt(10 ** length)).padStart(length, '0');
}
