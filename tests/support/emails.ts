import { randomUUID } from 'node:crypto';

export function createUniqueEmail() {
  return `cook-${randomUUID().slice(0, 8)}@example.com`;
}
