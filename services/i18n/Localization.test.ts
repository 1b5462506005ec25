import { removeIsolates } from '@/services/i18n/bidiIsolates';
import { createFormatters } from '@/services/i18n/createFormatters';
import { getLayoutDirection } from '@/services/i18n/languages';
import { createTestPhone, restartPhone } from '@/test/createTestPhone';

async function createLocalizedPhone(language = null) {
  const phone = await createTestPhone();
  await phone.runtime.preferences.updateSection('app', { language });
  const { i18n } = phone.runtime.localization;
  return { ...phone, i18n, formatters: createFormatters(i18n.t, phone.clock, getLayoutDirection(i18n.language)) };
}

describe('language', () => {
  test('changes before the preference is saved', async () => {
    const { runtime, i18n } = await createLocalizedPhone();

    void runtime.preferences.updateSection('app', { language: 'de' });

    expect(i18n.language).toBe('de');
  });

  test("follows the phone's new language on return to the foreground", async () => {
    const { system, i18n } = await createLocalizedPhone();

    system.languageTags = ['es-MX'];
    system.setForeground(true);

    expect(i18n.language).toBe('es');
  });

  test("keeps the user's choice when the phone's language changes", async () => {
    const { system, i18n } = await createLocalizedPhone('ja');

    system.languageTags = ['es-MX'];
    system.setForeground(true);

    expect(i18n.language).toBe('ja');
  });

  test('loads only English and the chosen language at launch', async () => {
    const { runtime } = await restartPhone(await createLocalizedPhone('zh-Hant'));

    expect(Object.keys(runtime.localization.i18n.store.data)).toEqual(['en', 'zh-Hant']);
  });
});

test.each(['{{x}}', '{{duration}}', '{{- name}}', '$t(common.back)', '<b>Mine</b>', 'R&D', "$& $' $$"])(
  'keeps the user text "%s" as typed',
  async (name) => {
    const { i18n } = await createLocalizedPhone();

    expect(i18n.t('session.takeSavedOn', { takeNumber: 3, name, duration: '0:48' })).toBe(
      `Take 3 saved on ${name} · 0:48`,
    );
  },
);

describe('a value in a sentence', () => {
  test.each(['$19.99', '19,99 €'])('the price %s is isolated from Arabic text', async (price) => {
    const { i18n } = await createLocalizedPhone('ar');

    expect(i18n.t('paywall.buy', { price })).toBe(`شراء بسعر \u2068${price}\u2069`);
  });

  test.each([
    ['هاتف أحمد', '\u2067هاتف أحمد\u2069'],
    ['Galaxy S24 أحمد', '\u2068Galaxy S24 أحمد\u2069'],
  ])('the name %s is isolated from English text', async (name, expectedName) => {
    const { i18n } = await createLocalizedPhone();

    expect(i18n.t('session.takeSavedOn', { takeNumber: 3, name, duration: '0:48' })).toBe(
      `Take 3 saved on ${expectedName} · 0:48`,
    );
  });

  test("a look's default name, which is stored, has no isolate", async () => {
    const { i18n } = await createLocalizedPhone('ar');

    expect(i18n.t('looks.name.default', { lookNumber: 2 })).toMatch(/^المظهر [2٢]$/);
  });

  test('removeIsolates restores the plain text', async () => {
    const { i18n } = await createLocalizedPhone('ar');

    expect(removeIsolates(i18n.t('scripts.copyTitle', { title: 'Intro' }))).toBe('Intro (نسخة)');
  });
});

describe('formatters', () => {
  test.each([
    ['formatClock', 118, '1:58'],
    ['formatClock', -1, '0:00'],
    ['formatTimecode', 137.9, '02:17'],
    ['formatTimecode', 3737, '1:02:17'],
    ['formatDuration', 59, '59 s'],
    ['formatDuration', 60, '1 min'],
    ['formatDuration', 3600, '1 h'],
    ['formatDuration', 7859, '2 h 10 min'],
    ['formatPercent', 82, '82%'],
  ])('%s(%d) is "%s"', async (formatterName, value, expectedText) => {
    const { formatters } = await createLocalizedPhone();

    expect(formatters[formatterName](value)).toBe(expectedText);
  });

  test('joinDetails isolates the details of a right-to-left line', async () => {
    const { formatters } = await createLocalizedPhone('ar');

    expect(formatters.joinDetails(['1080p', '30'])).toBe('\u200F\u20681080p\u2069 · 30');
  });

  test('formatClock keeps the numbers of an Arabic time in one run', async () => {
    const { formatters } = await createLocalizedPhone('ar');

    expect(formatters.formatClock(118)).toMatch(/^\p{Nd}:\p{Nd}{2}$/u);
  });

  test("formatNumber uses the language's separators", async () => {
    const { formatters } = await createLocalizedPhone('de');

    expect(formatters.formatNumber(1240.5)).toBe('1.240,5');
  });

  test.each([
    ['2027-01-16T09:00', 'Today'],
    ['2027-01-15T00:01', 'Today'],
    ['2027-01-14T23:59', 'Yesterday'],
    ['2027-01-12T12:00', '3 days ago'],
    ['2026-12-15T12:00', 'Dec 15, 2026'],
  ])('formatRelativeDay(%s) on 15 January is "%s"', async (localTime, expectedText) => {
    const { formatters, clock } = await createLocalizedPhone();
    clock.wallClockOriginMs = Date.parse('2027-01-15T00:05');

    expect(formatters.formatRelativeDay(new Date(localTime).toISOString())).toBe(expectedText);
  });
});
