// Metro cannot import .sql files, so the app reads drizzle-kit's migrations from one JSON array.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';

const migrationDirectory = new URL('../src/database/migrations/', import.meta.url);

const scripts = readdirSync(migrationDirectory)
  .filter(fileName => fileName.endsWith('.sql'))
  .sort()
  .map(fileName => readFileSync(new URL(fileName, migrationDirectory), 'utf8'));

writeFileSync(new URL('bundle.json', migrationDirectory), `${JSON.stringify(scripts, null, 2)}\n`);
