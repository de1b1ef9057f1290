import { hash } from 'node:crypto';

export function sha256(secret: string): string {
  return hash('sha256', secret);
}
