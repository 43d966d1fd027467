import { createBilling } from '@adapters/device/billing';

function createRejectingModule(code: string) {
  return { buy: () => Promise.reject(Object.assign(new Error('rejected'), { code })) };
}

it('reports the store as unavailable when the native module is not linked', async () => {
  await expect(createBilling(null).listPacks(['coins_20'])).rejects.toMatchObject({
    code: 'store_unavailable',
  });
});

it.each([
  ['ERR_STORE_UNAVAILABLE', 'store_unavailable'],
  ['ERR_PURCHASE_FAILED', 'purchase_failed'],
  ['ERR_UNEXPECTED', 'purchase_failed'],
])('translates the native code %s to %s', async (nativeCode, expectedCode) => {
  const billing = createBilling(createRejectingModule(nativeCode));

  await expect(billing.buy('coins_20', 'kitchen')).rejects.toMatchObject({ code: expectedCode });
});
