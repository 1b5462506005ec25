import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { openPaywallFromHome, renderPaywall, SLOW_RESPONSE_MS, TRIAL_BUTTON } from '@/test/renderPaywall';

const CANCEL_PLAN_MESSAGE = /^Lifetime doesn’t end your yearly plan/;

describe('owner', () => {
  test('a subscriber can open the store page of the plan', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValueOnce(true);
    const { pressControl } = await renderPaywall((billing) => billing.setOwnedProduct('yearly'));

    await pressControl('Manage subscription');

    expect(openUrl).toHaveBeenLastCalledWith('https://store.example/subscriptions');
  });

  test('reports a store page that does not open', async () => {
    jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('no app handles the URL'));
    const { pressControl } = await renderPaywall((billing) => billing.setOwnedProduct('yearly'));

    await pressControl('Manage subscription');

    expect(screen.getByText(/^The store didn’t open/)).toBeOnTheScreen();
  });

  test('a lifetime owner has nothing to buy or manage', async () => {
    await renderPaywall((billing) => billing.setOwnedProduct('lifetime'));

    expect(screen.getByText('You have Pro')).toBeOnTheScreen();
    expect(screen.queryByText(/\$|Manage/)).toBeNull();
  });
});

describe('in the app', () => {
  test('a purchase returns to the screen that opened the Paywall', async () => {
    const { pressControl } = await openPaywallFromHome('success');

    await pressControl(TRIAL_BUTTON);

    expect(screen.getByRole('button', { name: 'Pro' })).toBeOnTheScreen();
    expect(screen.queryByText('Viewpair Pro')).toBeNull();
  });

  test('an approval that arrives while Terms is open closes the Paywall only after Terms', async () => {
    const { billing, pressControl, runAction } = await openPaywallFromHome('pending');
    await pressControl(TRIAL_BUTTON);
    await pressControl('Terms');

    await runAction(() => billing.approvePendingPurchase());
    expect(screen.getByText('Your work is yours')).toBeOnTheScreen();
    await pressControl('Back');

    expect(screen.getByRole('button', { name: 'Pro' })).toBeOnTheScreen();
  });
});

describe('a second purchase', () => {
  async function cancelSlowTrial() {
    const app = await openPaywallFromHome('slow');
    await app.pressControl(TRIAL_BUTTON);
    await app.pressControl('Cancel');
    return app;
  }

  async function buyLifetimeAfterCancelledTrial() {
    const app = await cancelSlowTrial();
    await app.advanceTime(SLOW_RESPONSE_MS / 2);
    await app.pressControl(/Lifetime/, 'radio');
    await app.pressControl('Buy for $49.99');
    await app.advanceTime(SLOW_RESPONSE_MS / 2);
    return app;
  }

  test('a cancelled slow trial shows as still open', async () => {
    await cancelSlowTrial();

    expect(screen.getByText(/^Yearly: the store is still working/)).toBeOnTheScreen();
  });

  test('a pending purchase shows when the Paywall opens again', async () => {
    const { pressControl } = await openPaywallFromHome('pending');
    await pressControl(TRIAL_BUTTON);
    await pressControl('Done');

    await pressControl('Get Pro');

    expect(screen.getByText(/^Yearly: this purchase is waiting for approval/)).toBeOnTheScreen();
  });

  test('the Paywall stays open when the trial and Lifetime both complete', async () => {
    const { advanceTime } = await buyLifetimeAfterCancelledTrial();

    await advanceTime(SLOW_RESPONSE_MS);

    expect(screen.getByText('You have Pro')).toBeOnTheScreen();
  });

  test('Home says to cancel the plan when Lifetime completes after the Paywall has closed', async () => {
    const { pressControl, advanceTime } = await buyLifetimeAfterCancelledTrial();
    await pressControl('Close');

    await advanceTime(SLOW_RESPONSE_MS);

    expect(screen.getByText(CANCEL_PLAN_MESSAGE)).toBeOnTheScreen();
  });

  test('a subscriber who buys Lifetime is told to cancel the plan', async () => {
    const { pressControl } = await renderPaywall((billing) => billing.setOwnedProduct('yearly'));

    await pressControl('Get Lifetime for $49.99');

    expect(screen.getByText(CANCEL_PLAN_MESSAGE)).toBeOnTheScreen();
  });
});
