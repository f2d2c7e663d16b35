import type { NativeTransaction } from '@/specs/NativeStoreBilling';

import { createStoreBilling } from './storeBilling';

const JANUARY = Date.parse('2027-01-14T09:00:00Z');
const FEBRUARY = Date.parse('2027-02-14T09:00:00Z');

function buildTransaction(overrides: Partial<NativeTransaction> = {}): NativeTransaction {
  return { id: '1', token: 'signed', state: 'active', isFinished: true, ...overrides };
}

function createBilling(transactions: NativeTransaction[] = []) {
  const module = {
    getProduct: jest.fn(async () => ({ price: '£4.99' })),
    purchase: jest.fn(async () => 'completed'),
    synchronize: jest.fn(async () => 'completed'),
    getTransactions: jest.fn(async () => transactions),
    finishTransaction: jest.fn(async () => {}),
    onTransactionsChanged: jest.fn(),
  };
  const openUrl = jest.fn();
  const billing = createStoreBilling({ module, store: 'play_store', productId: 'vip', openUrl });
  return { billing, module, openUrl };
}

it.each([
  ['no transaction', [], { status: 'none' }],
  [
    'a purchase with no end time',
    [buildTransaction()],
    { status: 'active', purchase: { id: '1', token: 'signed', expiresAt: null } },
  ],
  [
    'a renewal beside the period before it',
    [
      buildTransaction({ state: 'ended', endTime: JANUARY }),
      buildTransaction({ id: '2', endTime: FEBRUARY }),
    ],
    { status: 'active', purchase: { id: '2', token: 'signed', expiresAt: '2027-02-14T09:00:00Z' } },
  ],
  ['a pending payment', [buildTransaction({ state: 'pending' })], { status: 'pending' }],
  [
    'two ended periods',
    [
      buildTransaction({ state: 'ended', endTime: JANUARY }),
      buildTransaction({ state: 'ended', endTime: FEBRUARY }),
    ],
    { status: 'expired', expiresAt: '2027-02-14T09:00:00Z' },
  ],
])('reads the entitlement from %s', async (_, transactions, expected) => {
  expect(await createBilling(transactions).billing.currentEntitlement()).toEqual(expected);
});

it('finishes only paid transactions that are unfinished', async () => {
  const { billing, module } = createBilling([
    buildTransaction({ id: 'unfinished', isFinished: false }),
    buildTransaction({ id: 'finished' }),
    buildTransaction({ id: 'pending', state: 'pending', isFinished: false }),
  ]);

  await billing.currentEntitlement();

  expect(module.finishTransaction.mock.calls).toEqual([['unfinished']]);
});

it('reports an active purchase although finishing it fails', async () => {
  const { billing, module } = createBilling([buildTransaction({ isFinished: false })]);
  module.finishTransaction.mockRejectedValue(new Error('billing_2'));

  expect((await billing.purchase(null)).status).toBe('active');
});

it('passes the product id and the account id to the purchase', async () => {
  const { billing, module } = createBilling();

  await billing.purchase('account');

  expect(module.purchase).toHaveBeenCalledWith('vip', 'account');
});

it.each(['cancelled', 'pending'])('reports a %s purchase', async (status) => {
  const { billing, module } = createBilling();
  module.purchase.mockResolvedValue(status);

  expect(await billing.purchase(null)).toEqual({ status });
});

it('reports a restore whose password prompt was dismissed as cancelled', async () => {
  const { billing, module } = createBilling();
  module.synchronize.mockResolvedValue('cancelled');

  expect(await billing.restore()).toEqual({ status: 'cancelled' });
});

it('does not synchronise, which can prompt, to read the entitlement', async () => {
  const { billing, module } = createBilling();

  await billing.currentEntitlement();

  expect(module.synchronize).not.toHaveBeenCalled();
});

it('rejects when the store fails, instead of reporting no purchase', async () => {
  const { billing, module } = createBilling();
  module.getTransactions.mockRejectedValue(new Error('billing_3'));

  await expect(billing.currentEntitlement()).rejects.toThrow('billing_3');
});

it('opens the subscription settings of its own store', async () => {
  const { billing, openUrl } = createBilling();

  await billing.openSubscriptionSettings();

  expect(openUrl).toHaveBeenCalledWith('https://play.google.com/store/account/subscriptions');
});
