import { randomBytes } from 'node:crypto';

/** 80 bits, far too many to guess. */
const INVITE_CODE_BYTES = 10;

export function newInviteCode(): string {
  return randomBytes(INVITE_CODE_BYTES).toString('hex');
}
