import { fireEvent, screen } from '@testing-library/react-native';

import { renderLoadedPaywall, renderPaywall, SLOW_RESPONSE_MS, TRIAL_BUTTON } from '@/test/renderPaywall';

const UNREACHABLE_MESSAGE = 'The store can’t be reached. Connect to the internet and try again.';
const REFUSED_MESSAGE = 'The store declined. Check your store account and try again.';

test('names the Pro features', async () => {
  await renderLoadedPaywall();

  const features = [/Lenses/, /Stabilization/, /looks/, /Match/, /magnifier/, /follow your voice/, /Rough cuts/, /4K/];

  expect(features.filter((feature) => screen.queryByText(feature) === null)).toEqual([]);
});

describe('plans', () => {
  test('shows the price and trial length that the store reports', async () => {
    await renderPaywall((billing) =>
      jest.spyOn(billing, 'getProducts').mockResolvedValue([{ id: 'yearly', localizedPrice: '22,99 €', trialDays: 3 }]),
    );

    expect(screen.getByRole('button', { name: 'Start 3-day free trial' })).toBeOnTheScreen();
    expect(screen.getByText('Then 22,99 € a year. Renews until you cancel.')).toBeOnTheScreen();
  });

  test('mentions no trial when the store offers none', async () => {
    await renderPaywall((billing) => (billing.offersTrial = false));

    expect(screen.getByText('$19.99 a year. Renews until you cancel.')).toBeOnTheScreen();
    expect(screen.queryByText(/free/)).toBeNull();
  });

  test('offers Cancel and no price while the prices load', async () => {
    await renderPaywall((billing) => (billing.behavior = 'slow'));

    expect(screen.getByRole('button', { name: 'Cancel' })).toBeOnTheScreen();
    expect(screen.queryByText(/\$/)).toBeNull();
  });

  test.each([
    ['unreachable', UNREACHABLE_MESSAGE],
    ['refused', REFUSED_MESSAGE],
  ] as const)('explains missing prices when the store behavior is %s', async (behavior, expectedMessage) => {
    await renderPaywall((billing) => (billing.behavior = behavior));

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('Retry loads the prices', async () => {
    const { billing, pressControl } = await renderPaywall((billing) => (billing.behavior = 'unreachable'));
    billing.behavior = 'success';

    await pressControl('Retry');

    expect(screen.getByText(/\$49\.99/)).toBeOnTheScreen();
  });

  test('a return to the foreground loads missing prices', async () => {
    const { phone, billing, runAction } = await renderPaywall((billing) => (billing.behavior = 'unreachable'));
    await runAction(() => phone.system.setForeground(false));
    billing.behavior = 'success';

    await runAction(() => phone.system.setForeground(true));

    expect(screen.getByText(/\$49\.99/)).toBeOnTheScreen();
  });

  test.each([
    ['Terms', '/about/terms'],
    ['Privacy', '/about/privacy'],
  ])('links to %s', async (name, expectedPathname) => {
    const { pressControl, getPathname } = await renderPaywall();

    await pressControl(name);

    expect(getPathname()).toBe(expectedPathname);
  });
});

describe('purchase', () => {
  test('buys the yearly plan by default', async () => {
    const { pressControl, getEntitlement } = await renderPaywall();

    await pressControl(TRIAL_BUTTON);

    expect(getEntitlement()).toMatchObject({ pro: true, product: 'yearly' });
  });

  test('buys the selected plan', async () => {
    const { pressControl, getEntitlement } = await renderPaywall();

    await pressControl(/Lifetime/, 'radio');
    await pressControl('Buy for $49.99');

    expect(getEntitlement()).toMatchObject({ pro: true, product: 'lifetime' });
  });

  test('a double tap sends one request', async () => {
    const { billing, runAction } = await renderLoadedPaywall('slow');
    const purchase = jest.spyOn(billing, 'purchase');
    const button = screen.getByRole('button', { name: TRIAL_BUTTON });

    await runAction(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(purchase).toHaveBeenCalledTimes(1);
  });

  test('shows the plans again when the user closes the store sheet', async () => {
    const { pressControl } = await renderLoadedPaywall('cancel');

    await pressControl(TRIAL_BUTTON);

    expect(screen.getByRole('button', { name: TRIAL_BUTTON })).toBeEnabled();
  });

  test.each([
    ['unreachable', UNREACHABLE_MESSAGE],
    ['refused', REFUSED_MESSAGE],
    ['pending', 'Pro unlocks as soon as the store confirms your purchase.'],
  ] as const)('reports the outcome %s and grants nothing', async (behavior, expectedMessage) => {
    const { pressControl, getEntitlement } = await renderLoadedPaywall(behavior);

    await pressControl(TRIAL_BUTTON);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(getEntitlement().pro).toBe(false);
  });

  test('keeps the selected plan after a refusal', async () => {
    const { pressControl } = await renderLoadedPaywall('refused');
    await pressControl(/Lifetime/, 'radio');
    await pressControl('Buy for $49.99');

    await pressControl('Back to plans');

    expect(screen.getByRole('radio', { name: /Lifetime/ })).toBeChecked();
  });

  test('Cancel stops waiting for a slow store', async () => {
    const { pressControl } = await renderLoadedPaywall('slow');
    await pressControl(TRIAL_BUTTON);

    await pressControl('Cancel');

    expect(screen.getByRole('button', { name: TRIAL_BUTTON })).toBeEnabled();
  });

  test('a purchase that completes after Cancel grants Pro', async () => {
    const { pressControl, advanceTime, getEntitlement } = await renderLoadedPaywall('slow');
    await pressControl(TRIAL_BUTTON);
    await pressControl('Cancel');

    await advanceTime(SLOW_RESPONSE_MS);

    expect(getEntitlement().pro).toBe(true);
  });
});

describe('restore', () => {
  test('grants Pro that the store account owns', async () => {
    const { billing, pressControl, getEntitlement } = await renderPaywall();
    await billing.purchase('lifetime');
    expect(getEntitlement().pro).toBe(false);

    await pressControl('Restore');

    expect(getEntitlement()).toMatchObject({ pro: true, product: 'lifetime' });
  });

  test('reports that there is nothing to restore', async () => {
    const { pressControl } = await renderPaywall();

    await pressControl('Restore');

    expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
  });

  test('shows the plans and no error when the user cancels the sign-in', async () => {
    const { pressControl } = await renderLoadedPaywall('cancel');

    await pressControl('Restore');

    expect(screen.getByRole('button', { name: TRIAL_BUTTON })).toBeEnabled();
  });

  test('waits for a slow store', async () => {
    const { pressControl, advanceTime } = await renderLoadedPaywall('slow');
    await pressControl('Restore');
    expect(screen.getByText('Waiting for the store…')).toBeOnTheScreen();

    await advanceTime(SLOW_RESPONSE_MS);

    expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
  });

  test('does not restore a pending purchase', async () => {
    const { pressControl } = await renderLoadedPaywall('pending');
    await pressControl(TRIAL_BUTTON);

    await pressControl('Restore');

    expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
  });

  test.each([
    ['unreachable', UNREACHABLE_MESSAGE],
    ['refused', REFUSED_MESSAGE],
  ] as const)('reports the outcome %s and keeps the cached Pro', async (behavior, expectedMessage) => {
    const { billing, pressControl } = await renderPaywall((billing) => billing.setOwnedProduct('lifetime'));
    billing.behavior = behavior;

    await pressControl('Restore');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByText('You have Pro')).toBeOnTheScreen();
  });

  test('ignores the answer to a cancelled restore while a purchase is waiting', async () => {
    const { pressControl, advanceTime } = await renderLoadedPaywall('slow');
    await pressControl('Restore');
    await pressControl('Cancel');
    await advanceTime(SLOW_RESPONSE_MS / 2);
    await pressControl(TRIAL_BUTTON);

    await advanceTime(SLOW_RESPONSE_MS / 2);

    expect(screen.getByRole('alert')).toHaveTextContent('Waiting for the store…');
  });
});
