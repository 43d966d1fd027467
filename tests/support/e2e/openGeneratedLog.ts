import { sql } from 'drizzle-orm';

import type { SqlValue } from '@adapters/storage';
import { splitIntoBatches } from '@database/statements';
import { getMediaPath } from '@services/kitchenPaths';

import { createTestPhone } from '../createTestPhone';
import { generateLog, getGeneratedPhoto, type LogSize } from '../generateLog';
import { createJpeg } from '../images';
import type { Phone } from './openPhone';

function formatSqlLiteral(value: SqlValue) {
  return typeof value === 'string' ? `'${value.replaceAll("'", "''")}'` : String(value);
}

/** The page has no access to the app's modules, so rows are generated in Node and copied as SQL. */
async function buildInsertStatements(size: LogSize) {
  const { kitchen } = await createTestPhone();
  await generateLog(kitchen, size);
  const statements: string[] = [];
  for (const table of ['dishes', 'remakes', 'pins']) {
    const rows = await kitchen.database.read(executor =>
      executor.values<SqlValue[]>(sql.raw(`SELECT * FROM ${table}`))
    );
    for (const batch of splitIntoBatches(rows)) {
      const tuples = batch.map(row => `(${row.map(formatSqlLiteral).join()})`);
      statements.push(`INSERT INTO ${table} VALUES ${tuples.join()}`);
    }
  }
  return statements;
}

/** Signs in, goes offline, and restarts the app on a generated log. Returns the kitchen's id. */
export async function openGeneratedLog(
  phone: Phone,
  size: LogSize,
  jpegs?: { photo: Buffer; thumbnail: Buffer }
) {
  const { page } = phone;
  await phone.signIn();
  await page.evaluate(() =>
    window.previewTools.services.session.store.getState().kitchen.sync.runSync()
  );
  await phone.setSwitches({ isOffline: true });

  const kitchenId = await page.evaluate(
    async statements => {
      const { kitchen } = window.previewTools.services.session.store.getState();
      for (const statement of statements) {
        await kitchen.database.write(executor => executor.run(statement));
      }
      return kitchen.id;
    },
    await buildInsertStatements(size)
  );

  const photos = Array.from({ length: size.photoCount }, (_, index) => getGeneratedPhoto(index));
  const writeFiles = (fileNames: string[], jpeg: Buffer) =>
    page.evaluate(
      ({ paths, bytes }) =>
        Promise.all(
          paths.map(path => window.previewTools.services.adapters.files.writeBytes(path, bytes))
        ),
      { paths: fileNames.map(name => getMediaPath(kitchenId, name)), bytes: new Uint8Array(jpeg) }
    );
  const smallJpeg = await createJpeg();
  await writeFiles(
    photos.map(photo => photo.fileName),
    jpegs?.photo ?? smallJpeg
  );
  await writeFiles(
    photos.map(photo => photo.thumbnailFileName),
    jpegs?.thumbnail ?? smallJpeg
  );

  await phone.reload();
  return kitchenId;
}
