import { fireEvent, screen } from 'expo-router/testing-library';
import { httpsCallable } from 'firebase/functions';
import { accountTokenOf } from '../../src/domain/accountToken';
import { openApp, UID } from './openApp';

const ENTRY = { id: 'purchase-2', userId: UID, delta: 3, reason: 'purchase', createdAt: 2 };

test('a build without Billing shows the balance and no packs', async () => {
  await openApp('/settings/credits', { online: true });
  expect(await screen.findByText('Prices unavailable, try again')).toBeOnTheScreen();
  expect(screen.getByText('1.0 credits')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Buy/ })).toBeNull();
});

test('a pack that the server knows is bought for this account, at the store’s price', async () => {
  const purchase = {
    receipt: { store: 'apple', signedTransaction: 'signed' },
    finish: jest.fn(async () => {}),
  };
  const billing = jest.fn(() => ({
    getPacks: async () => [
      { id: 'credits_3', price: '€4.99' },
      { id: 'retired_pack', price: '€1.99' },
    ],
    buy: async () => ({ status: 'bought', purchase }),
    restore: async () => [],
  }));
  const verifyPurchase = jest.fn(async () => ({ data: { entry: ENTRY, isNew: true } }));
  jest.mocked(httpsCallable).mockReturnValue(verifyPurchase);
  await openApp('/settings/credits', { online: true, services: { billing } });

  fireEvent.press(await screen.findByRole('button', { name: 'Buy 3 credits for €4.99' }));

  expect(await screen.findByText('3 credits were added to your balance.')).toBeOnTheScreen();
  expect(await screen.findByText('4.0 credits')).toBeOnTheScreen();
  expect(screen.queryByText('€1.99')).toBeNull();
  expect(billing).toHaveBeenCalledWith(accountTokenOf(UID));
  expect(verifyPurchase).toHaveBeenCalledWith({ receipt: purchase.receipt });
  expect(purchase.finish).toHaveBeenCalledTimes(1);
});
