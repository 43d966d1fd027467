import { sql } from 'drizzle-orm';

import { openDatabase } from '@database/Database';
import migrationScripts from '@database/migrations/bundle.json';
import { readSetting, writeSetting } from '@database/repositories/settingRepository';

import { createSqlJsEngine } from '../../support/createSqlJsEngine';

const COUNTER = { key: 'counter', defaultValue: 0 };

async function openTestDatabase(engine = createSqlJsEngine(new Map())) {
  const database = await openDatabase(await engine.open('test'));
  return { engine, database, readCounter: () => database.read(e => readSetting(e, COUNTER)) };
}

it('applies every migration to a new database', async () => {
  const { database } = await openTestDatabase();
  const version = await database.read(executor => executor.get(sql`PRAGMA user_version`));
  expect(version).toEqual([migrationScripts.length]);
});

it('keeps the data when an up-to-date database opens again', async () => {
  const { engine, database } = await openTestDatabase();
  await database.write(executor => writeSetting(executor, COUNTER, 7));
  await database.close();
  expect(await (await openTestDatabase(engine)).readCounter()).toBe(7);
});

it('leaves no part of a migration that fails', async () => {
  const connection = await createSqlJsEngine(new Map()).open('test');
  await connection.executeScript('CREATE TABLE settings (clash)');
  await expect(openDatabase(connection)).rejects.toThrow('already exists');
  expect(await connection.query('SELECT name FROM sqlite_schema', [])).toEqual([['settings']]);
});

it('rolls back a write that throws, and runs the next job', async () => {
  const { database, readCounter } = await openTestDatabase();
  const write = database.write(async executor => {
    await writeSetting(executor, COUNTER, 1);
    throw new Error('job failed');
  });
  await expect(write).rejects.toThrow('job failed');
  expect(await readCounter()).toBe(0);
});

it('runs concurrent writes one at a time', async () => {
  const { database, readCounter } = await openTestDatabase();
  const incrementCounter = () =>
    database.write(async executor =>
      writeSetting(executor, COUNTER, (await readSetting(executor, COUNTER)) + 1)
    );
  await Promise.all(Array.from({ length: 20 }, incrementCounter));
  expect(await readCounter()).toBe(20);
});

it('finishes the queued writes before it closes', async () => {
  const { engine, database } = await openTestDatabase();
  void database.write(executor => writeSetting(executor, COUNTER, 3));
  await database.close();
  expect(await (await openTestDatabase(engine)).readCounter()).toBe(3);
});
