import { AppError } from '@domain/AppError';
import { startCoinRecovery } from '@services/coins/coinRecovery';
import {
  buyPack,
  deliverUnfinishedPurchases,
  loadCoinPacks,
} from '@services/coins/purchaseService';
import { loadPurchaseState } from '@services/coins/purchaseState';

import { createTestPhone } from '../support/createTestPhone';
import { dropNextRequest, fetchLedgerDeltas } from '../support/exportFixtures';
import { startTestServer } from '../support/startTestServer';
import { waitUntil } from '../support/waitUntil';

const CREDITED_ONCE = [70, 61];

let server, phone;

beforeAll(async () => {
  server = await startTestServer();
});

beforeEach(async () => {
  phone = await createTestPhone({ server });
});

/** Starts the recovery as the app does at launch, and returns the outcomes that it reports. */
function startRecovery() {
  const outcomes = [];
  startCoinRecovery(phone.kitchen, { onExport() {}, onPurchase: item => outcomes.push(item) });
  return outcomes;
}

function waitForStatus(outcomes, status) {
  return waitUntil(() => outcomes.some(outcome => outcome.status === status));
}

function buyPendingPack() {
  phone.device.setSwitches({ purchaseOutcome: 'pending' });
  return buyPack(phone.kitchen, 'coins_70');
}

describe('loadCoinPacks', () => {
  it('lists the nine packs in order, at the prices of the store', async () => {
    const packs = await loadCoinPacks(phone.kitchen);

    expect(packs.map(pack => pack.coinCount)).toEqual([20, 45, 70, 125, 210, 280, 450, 640, 1000]);
    expect(packs[0].displayPrice).toBe('$0.99');
  });

  it('lists the packs without prices when the store is unavailable', async () => {
    phone.device.setSwitches({ purchaseOutcome: 'unavailable' });

    const packs = await loadCoinPacks(phone.kitchen);

    expect(packs.map(pack => pack.displayPrice)).toEqual(Array(9).fill(null));
  });
});

describe('buyPack', () => {
  it('credits the pack and finishes its transaction', async () => {
    await buyPack(phone.kitchen, 'coins_70');

    expect(await fetchLedgerDeltas(phone.kitchen)).toEqual(CREDITED_ONCE);
    expect(await phone.adapters.billing.listUnfinished()).toEqual([]);
  });

  it.each(['request', 'reply'])('finishes nothing when the %s is lost', async dropped => {
    dropNextRequest(phone, '/purchases/verify', dropped);

    const outcome = await buyPack(phone.kitchen, 'coins_70');

    expect(outcome.status).toBe('undelivered');
    expect(await phone.adapters.billing.listUnfinished()).toHaveLength(1);
  });

  it('reports the credit when the store fails to finish the transaction', async () => {
    phone.adapters.billing.finish = () => Promise.reject(new AppError('store_unavailable', ''));

    expect(await buyPack(phone.kitchen, 'coins_70')).toEqual({ status: 'credited', coinCount: 70 });
  });

  it('adds no coins while the purchase is pending', async () => {
    expect(await buyPendingPack()).toEqual({ status: 'pending' });
    expect(await fetchLedgerDeltas(phone.kitchen)).toEqual([61]);
  });

  it('stops showing a purchase as pending a day after the store last reported it', async () => {
    await buyPendingPack();

    phone.device.currentTime = new Date(Date.now() + 25 * 60 * 60 * 1000);

    expect((await loadPurchaseState(phone.kitchen)).pendingPurchases).toEqual([]);
  });
});

describe('deliverUnfinishedPurchases', () => {
  it('credits once after the reply to a verification was lost', async () => {
    dropNextRequest(phone, '/purchases/verify', 'reply');
    await buyPack(phone.kitchen, 'coins_70');

    await deliverUnfinishedPurchases(phone.kitchen);

    expect(await fetchLedgerDeltas(phone.kitchen)).toEqual(CREDITED_ONCE);
    expect((await loadPurchaseState(phone.kitchen)).deliveryProblem).toBeNull();
  });

  it('leaves the purchase of another kitchen unfinished', async () => {
    const other = await createTestPhone({ server });
    await phone.adapters.billing.buy('coins_70', other.kitchen.id);

    expect(await deliverUnfinishedPurchases(phone.kitchen)).toEqual([{ status: 'otherKitchen' }]);
    expect(await phone.adapters.billing.listUnfinished()).toHaveLength(1);
  });
});

describe('startCoinRecovery', () => {
  it('credits once, at the next launch, a purchase approved while the app was closed', async () => {
    await buyPendingPack();
    await phone.device.billing.approvePendingPurchases({ isAppClosed: true });
    phone = await phone.restart();

    await waitForStatus(startRecovery(), 'credited');

    expect(await fetchLedgerDeltas(phone.kitchen)).toEqual(CREDITED_ONCE);
  });

  it('ends the pending state of a purchase approved while the app is open', async () => {
    await buyPendingPack();
    const outcomes = startRecovery();

    await phone.device.billing.approvePendingPurchases();

    await waitForStatus(outcomes, 'credited');
    expect((await loadPurchaseState(phone.kitchen)).pendingPurchases).toEqual([]);
  });

  it('delivers a purchase on reconnect', async () => {
    phone.device.setSwitches({ isOffline: true });
    const outcomes = startRecovery();
    await buyPack(phone.kitchen, 'coins_70');

    phone.device.setSwitches({ isOffline: false });

    await waitForStatus(outcomes, 'credited');
    expect(await fetchLedgerDeltas(phone.kitchen)).toEqual(CREDITED_ONCE);
  });

  it('delivers a purchase on foreground', async () => {
    await buyPendingPack();
    const outcomes = startRecovery();
    await waitForStatus(outcomes, 'pending');
    await phone.device.billing.approvePendingPurchases({ isAppClosed: true });

    phone.device.enterForeground();

    await waitForStatus(outcomes, 'credited');
    expect(await fetchLedgerDeltas(phone.kitchen)).toEqual(CREDITED_ONCE);
  });

  it('does not report a replayed transaction as a new credit', async () => {
    await buyPack(phone.kitchen, 'coins_70');
    const outcomes = startRecovery();

    await phone.device.billing.replayLastPurchase();

    await waitUntil(() => outcomes.length > 0);
    expect(outcomes[0]).toEqual({ status: 'alreadyCredited' });
  });
});
