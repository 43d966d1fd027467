import fc from 'fast-check';

import { startTestServer, type TestServer } from '../../../support/startTestServer';
import {
  dropRequest,
  loseReply,
  openSyncPhone,
  readLog,
  syncPhonesInTurn,
  type SyncPhone,
} from '../../../support/syncPhone';
import { addDishWithRemake, applyEdit, EDIT_WEIGHTS, resolveConflicts } from './actions';
import { Ledger } from './Ledger';

/** For a longer search, set these in the environment. */
const SEED = Number(process.env.SYNC_SEED ?? 2027);
const RUN_COUNT = Number(process.env.SYNC_RUN_COUNT ?? 15);

const MAX_SETTLING_ROUND_COUNT = 6;
const CLOCK_OFFSETS_MS = [-400, 0, 90].map(dayCount => dayCount * 86_400_000);

const seedArbitrary = fc.nat(1000);
const editArbitrary = fc.record({
  type: fc.constant('edit' as const),
  name: fc.oneof(
    ...Object.entries(EDIT_WEIGHTS).map(([name, weight]) => ({
      weight,
      arbitrary: fc.constant(name),
    }))
  ),
  seed: seedArbitrary,
});

/** What happens to one request of a pass. `edit` and `otherPhoneSyncs` occur while it is in flight. */
const requestEventArbitrary = fc.oneof(
  { weight: 2, arbitrary: fc.constant({ type: 'succeed' as const }) },
  { weight: 2, arbitrary: fc.constant({ type: 'loseReply' as const }) },
  fc.record({ type: fc.constantFrom('drop' as const, 'otherPhoneSyncs' as const) }),
  { weight: 2, arbitrary: editArbitrary }
);

const stepArbitrary = fc.record({
  phoneIndex: fc.nat(5),
  action: fc.oneof(
    { weight: 8, arbitrary: editArbitrary },
    {
      weight: 5,
      arbitrary: fc.record({
        type: fc.constant('sync' as const),
        writeEvents: fc.array(requestEventArbitrary, { minLength: 1, maxLength: 4 }),
        otherEvents: fc.array(requestEventArbitrary, { maxLength: 2 }),
      }),
    },
    {
      weight: 2,
      arbitrary: fc.record({
        type: fc.constantFrom('resolve' as const, 'restart' as const),
        seed: seedArbitrary,
      }),
    }
  ),
});

type Step = typeof stepArbitrary extends fc.Arbitrary<infer T> ? T : never;

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});

async function runStep(phones: SyncPhone[], ledger: Ledger, step: Step) {
  const { action } = step;
  const phoneIndex = step.phoneIndex % phones.length;
  const phone = phones[phoneIndex];
  const actor = { phone, phoneIndex, ledger };
  // A clock that only ticks with the steps keeps the order of remakes, and so the run, repeatable.
  const tickClock = () => (phone.device.currentTime = new Date(+phone.device.currentTime! + 1000));
  tickClock();

  if (action.type === 'edit') return applyEdit(action.name, { ...actor, seed: action.seed });
  if (action.type === 'resolve') return resolveConflicts({ ...actor, seed: action.seed });
  if (action.type !== 'sync') return phone.restart();

  const [writeEvents, otherEvents] = [[...action.writeEvents], [...action.otherEvents]];
  phone.intercept('', async (route, send) => {
    // Downloads run in the background, in no fixed order.
    if (route.startsWith('GET /media')) return send();
    const event = (/^(PUT|DELETE)/.test(route) ? writeEvents : otherEvents).shift();
    if (event?.type === 'drop') return dropRequest(route, send);
    if (event?.type === 'loseReply') return loseReply(route, send);
    if (event?.type === 'otherPhoneSyncs') await phones[(phoneIndex + 1) % phones.length].runSync();
    if (event?.type === 'edit') {
      tickClock();
      await applyEdit(event.name, { ...actor, seed: event.seed }, route.split('/').at(-1));
    }
    return send();
  });
  await phone.runSync();
  phone.stopIntercepting();
}

async function settlePhones(phones: SyncPhone[], ledger: Ledger) {
  for (let round = 0; round < MAX_SETTLING_ROUND_COUNT; round++) {
    for (const phone of phones) {
      await phone.runSync();
      await resolveConflicts({ phone, ledger, seed: round });
      await phone.runSync();
    }
    await syncPhonesInTurn(...phones);
    if (phones.every(phone => phone.getStatus().unsyncedCount === 0)) break;
  }
  await syncPhonesInTurn(...phones);
}

async function runScenario(phoneCount: number, steps: Step[]) {
  const ledger = new Ledger();
  const phones: SyncPhone[] = [];
  for (const offsetMs of CLOCK_OFFSETS_MS.slice(0, phoneCount)) {
    const phone = await openSyncPhone(server, phones[0]?.email);
    phone.device.currentTime = new Date(Date.UTC(2027, 0, 10) + offsetMs);
    phones.push(phone);
  }
  await addDishWithRemake({ phone: phones[0], ledger });
  await syncPhonesInTurn(...phones);

  for (const step of steps) await runStep(phones, ledger, step);
  await settlePhones(phones, ledger);

  const newPhone = await openSyncPhone(server, phones[0].email);
  await newPhone.runSync();
  const serverLog = await readLog(newPhone.kitchen);
  expect(ledger.listViolations(serverLog)).toEqual([]);
  for (const phone of phones) {
    expect(await readLog(phone.kitchen)).toEqual(serverLog);
    expect(phone.getStatus()).toMatchObject({ unsyncedCount: 0, errorCode: null });
    expect(phone.device.capturedErrors).toEqual([]);
  }
  await Promise.all([...phones, newPhone].map(phone => phone.kitchen.sync.stop()));
}

it(
  'converges and loses nothing under random edits, deletions, skewed clocks and network faults',
  () => {
    const steps = fc.array(stepArbitrary, { minLength: 25, maxLength: 50, size: 'max' });
    const property = fc.asyncProperty(fc.integer({ min: 2, max: 3 }), steps, runScenario);
    return fc.assert(property, { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true });
  },
  RUN_COUNT * 10_000
);
