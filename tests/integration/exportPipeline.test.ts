import { EXPORT_COSTS } from '@domain/exports';
import { fetchLedgerPage, loadEntryTitle } from '@services/coins/ledgerService';
import { listUnrecordedSpends, refundSpends } from '@services/exports/exportPayments';
import {
  cancelExport,
  finishExport,
  resumeExports,
  storeExport,
} from '@services/exports/exportPipeline';
import { deleteExport, loadExports, shareExport } from '@services/exports/exportRecords';
import { getMediaPath } from '@services/kitchenPaths';
import { loadAttempt } from '@services/log/comparisonService';
import { deleteDish } from '@services/log/dishService';

import { createTestPhone } from '../support/createTestPhone';
import {
  dropNextRequest,
  fetchLedgerDeltas,
  runExport,
  spendWithoutRecord,
} from '../support/exportFixtures';
import { addDishWithRemakes } from '../support/logRecords';
import { decodeImage } from '../support/images';
import { startTestServer } from '../support/startTestServer';

const PAID_ONCE = [-11, 61];
const REFUNDED = [11, -11, 61];

let server, phone, dish, request;

beforeAll(async () => {
  server = await startTestServer();
});

beforeEach(async () => {
  phone = await createTestPhone({ server });
  dish = await addDishWithRemakes(phone.kitchen, 'Margherita');
  request = { type: 'pair', remakeId: dish.remakeId };
});

function listExportFiles() {
  return [...phone.device.storage.files.keys()].filter(path => path.includes('/exports/'));
}

/** Resolves once `startExport` has reached a render that never ends, as when the app is killed. */
function hangDuringRender(startExport) {
  return new Promise(resolve => {
    phone.adapters.loadGraphics = () => new Promise(() => resolve(undefined));
    void startExport();
  });
}

function runExportDropping(path, dropped) {
  dropNextRequest(phone, path, dropped);
  return runExport(phone.kitchen, request);
}

describe('an export', () => {
  it.each(Object.entries(EXPORT_COSTS))('of type %s costs %i coins', async (type, cost) => {
    const outcome = await runExport(phone.kitchen, { ...dish, type, weekStart: '2027-01-04' });

    expect(outcome.status).toBe('completed');
    expect(await fetchLedgerDeltas(phone.kitchen)).toEqual([-cost, 61]);
  });

  it('is shared again offline, after its dish is deleted', async () => {
    const { record } = await runExport(phone.kitchen, request);
    await deleteDish(phone.kitchen, dish.dishId);
    phone = await phone.restart({ switches: { isOffline: true } });

    await shareExport(phone.kitchen, record);

    expect(phone.device.sharedFiles).toMatchObject([{ mimeType: 'image/jpeg' }]);
  });

  it('cannot be shared while it can still be refunded', async () => {
    const { record } = await runExportDropping('/exports/complete', 'request');

    await expect(shareExport(phone.kitchen, record)).rejects.toThrow('expected completed');
  });

  it('leaves no file when it is deleted', async () => {
    const { record } = await runExport(phone.kitchen, request);

    await deleteExport(phone.kitchen, record.id);

    expect(listExportFiles()).toEqual([]);
  });

  it('leaves no record when the balance is too low', async () => {
    for (const type of ['remakeSheet', 'remakeSheet', 'remakeSheet']) {
      await spendWithoutRecord(phone.kitchen, type);
    }

    const outcome = await runExport(phone.kitchen, request);

    expect(outcome).toMatchObject({ status: 'cancelled', cause: { code: 'insufficient_coins' } });
    expect(await loadExports(phone.kitchen)).toEqual([]);
  });

  it('is charged once when a tap and a resumption run it together', async () => {
    const { id } = await storeExport(phone.kitchen, request);

    await Promise.all([finishExport(phone.kitchen, id), resumeExports(phone.kitchen)]);

    expect(await fetchLedgerDeltas(phone.kitchen)).toEqual(PAID_ONCE);
  });

  it('is charged once when it is asked for again while it resumes', async () => {
    await runExportDropping('/exports/spend', 'reply');

    await Promise.all([resumeExports(phone.kitchen), runExport(phone.kitchen, request)]);

    expect(await fetchLedgerDeltas(phone.kitchen)).toEqual(PAID_ONCE);
  });

  it('is charged once when it is asked for again after a lost reply', async () => {
    await runExportDropping('/exports/spend', 'reply');

    await runExport(phone.kitchen, request);

    expect(await loadExports(phone.kitchen)).toMatchObject([{ status: 'completed' }]);
    expect(await fetchLedgerDeltas(phone.kitchen)).toEqual(PAID_ONCE);
  });
});

describe('an export with nothing to show', () => {
  async function expectRefusal(refusedRequest) {
    await expect(runExport(phone.kitchen, refusedRequest)).rejects.toMatchObject({
      code: 'record_not_found',
    });
    expect(await fetchLedgerDeltas(phone.kitchen)).toEqual([61]);
  }

  it('is refused for an empty week', () =>
    expectRefusal({ type: 'weekBoard', weekStart: '2026-06-01' }));

  it('is refused for a pair without a reference', () =>
    expectRefusal({ type: 'pair', remakeId: dish.remakeIds[0] }));

  it('is refused for a dish without remakes', async () => {
    const { dishId } = await addDishWithRemakes(phone.kitchen, 'Leeks', []);

    await expectRefusal({ type: 'chapterStrip', dishId });
  });

  it('is refused for a photo that cannot be downloaded', async () => {
    const { photo } = await loadAttempt(phone.kitchen, dish.remakeIds[0]);
    await phone.adapters.files.deleteFile(getMediaPath(phone.kitchen.id, photo.fileName));
    phone.device.setSwitches({ isOffline: true });

    await expect(storeExport(phone.kitchen, request)).rejects.toMatchObject({
      code: 'photo_unavailable',
    });
    expect(await loadExports(phone.kitchen)).toEqual([]);
  });
});

describe('an interrupted export', () => {
  const interruptions = {
    'it is stored': () => storeExport(phone.kitchen, request),
    'the reply to its spend is lost': () => runExportDropping('/exports/spend', 'reply'),
    'it is spent': () => hangDuringRender(() => runExport(phone.kitchen, request)),
    'it is rendered': () => runExportDropping('/exports/complete', 'request'),
    'the reply to its completion is lost': () => runExportDropping('/exports/complete', 'reply'),
    'it is completed': () => runExport(phone.kitchen, request),
  };

  it.each(Object.keys(interruptions))('ends with the file, paid once, after %s', async name => {
    await interruptions[name]();
    phone = await phone.restart();

    await resumeExports(phone.kitchen);

    const [record] = await loadExports(phone.kitchen);
    await shareExport(phone.kitchen, record);
    expect((await decodeImage(phone.device.sharedFiles[0].bytes)).width).toBe(2160);
    expect(await fetchLedgerDeltas(phone.kitchen)).toEqual(PAID_ONCE);
  });

  it('is refunded after its render has crashed the app twice', async () => {
    await hangDuringRender(() => runExport(phone.kitchen, request));
    phone = await phone.restart();
    await hangDuringRender(() => resumeExports(phone.kitchen));
    phone = await phone.restart();

    await resumeExports(phone.kitchen);

    expect(await fetchLedgerDeltas(phone.kitchen)).toEqual(REFUNDED);
  });

  it('is refunded when its dish is deleted meanwhile', async () => {
    await runExportDropping('/exports/spend', 'reply');
    await deleteDish(phone.kitchen, dish.dishId);

    await resumeExports(phone.kitchen);

    expect(await fetchLedgerDeltas(phone.kitchen)).toEqual(REFUNDED);
  });

  it('loses its file when another phone has refunded it', async () => {
    await runExportDropping('/exports/complete', 'request');
    const other = await createTestPhone({ server, email: phone.email });
    await refundSpends(other.kitchen, await listUnrecordedSpends(other.kitchen));

    await resumeExports(phone.kitchen);

    expect(listExportFiles()).toEqual([]);
    expect(await fetchLedgerDeltas(phone.kitchen)).toEqual(REFUNDED);
  });

  it('gives the coins back, and not the file, when it is cancelled', async () => {
    const { record } = await runExportDropping('/exports/complete', 'request');

    await cancelExport(phone.kitchen, record.id);

    expect(listExportFiles()).toEqual([]);
    expect(await fetchLedgerDeltas(phone.kitchen)).toEqual(REFUNDED);
  });

  it('keeps its file when it is cancelled after the server has completed it', async () => {
    const { record } = await runExportDropping('/exports/complete', 'reply');

    const outcome = await cancelExport(phone.kitchen, record.id);

    expect(outcome.status).toBe('completed');
    expect(listExportFiles()).toContainEqual(expect.stringContaining(record.fileName));
  });
});

describe('a failed generation', () => {
  it('is refunded when the printer fails', async () => {
    phone.device.setSwitches({ isPrinterFailing: true });

    await runExport(phone.kitchen, { ...request, type: 'remakeSheet' });

    expect(await fetchLedgerDeltas(phone.kitchen)).toEqual([17, -17, 61]);
  });

  it('is refunded, naming the cause, when the disk is full', async () => {
    phone.device.setSwitches({ isStorageFull: true });

    const outcome = await runExport(phone.kitchen, request);

    expect(outcome).toMatchObject({ status: 'cancelled', cause: { code: 'storage_full' } });
    expect(await fetchLedgerDeltas(phone.kitchen)).toEqual(REFUNDED);
  });

  it.each(['request', 'reply'])('is refunded once after the refund’s %s is lost', async dropped => {
    phone.device.setSwitches({ isStorageFull: true });
    await runExportDropping('/exports/refund', dropped);
    phone = await phone.restart({ switches: { isStorageFull: false } });

    await resumeExports(phone.kitchen);

    expect(await loadExports(phone.kitchen)).toEqual([]);
    expect(await fetchLedgerDeltas(phone.kitchen)).toEqual(REFUNDED);
  });
});

describe('listUnrecordedSpends', () => {
  it('lists only the open spends that this phone has no record of', async () => {
    await runExportDropping('/exports/spend', 'reply');
    const exportId = await spendWithoutRecord(phone.kitchen, 'chapterStrip');

    expect(await listUnrecordedSpends(phone.kitchen)).toMatchObject([{ exportId }]);
  });
});

describe('loadEntryTitle', () => {
  async function loadNewestTitle() {
    const { entries } = await fetchLedgerPage(phone.kitchen, null);
    return loadEntryTitle(phone.kitchen, entries[0]);
  }

  it('names the dish of an export after the dish is deleted', async () => {
    await runExport(phone.kitchen, request);
    await deleteDish(phone.kitchen, dish.dishId);

    expect(await loadNewestTitle()).toBe('Margherita');
  });

  it('names the dates of a week that spans New Year', async () => {
    const entry = { exportType: 'weekBoard', sourceId: '2026-W53' };

    expect(await loadEntryTitle(phone.kitchen, entry)).toBe('28 Dec 2026 – 3 Jan 2027');
  });
});
