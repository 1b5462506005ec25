import { getReadingLineText } from '@/services/prompter/prompterStore';
import { createTestPrompter } from '@/test/prompter/createTestPrompter';
import { openPrompter, playPrompter, TEN_LINES } from '@/test/prompter/openPrompter';
import { createNumberedWords } from '@/test/prompter/scriptSamples';

describe('scripts', () => {
  test('starts another script paused at its beginning', async () => {
    const { controller, getState } = await playPrompter(3000, { bodies: [TEN_LINES, TEN_LINES] });

    controller.selectScript('script1');

    expect(getState()).toMatchObject({ script: { id: 'script1' }, lineIndex: 0, isPlaying: false });
  });

  test('falls back to the first script when the last used one is deleted', () => {
    const { getState } = openPrompter({ prefs: { lastScriptId: 'deleted' } });

    expect(getState().script.id).toBe('script0');
  });

  test('shows a script that is created while it is open', async () => {
    const { stores, clock, getState } = openPrompter({ bodies: [] });

    stores.scripts.setState({ scripts: [{ id: 'new', title: 'New', body: 'Hello' }] });
    await clock.advanceTime(300);

    expect(getReadingLineText(getState())).toBe('Hello');
  });

  test('510 Han characters with no space wrap, and count as 300 words', () => {
    const { getState } = openPrompter({ bodies: ['字'.repeat(510)] });

    expect(getState()).toMatchObject({ script: { wordCount: 300 }, timeline: { lineCount: 51 } });
  });

  test.each([
    [150, false],
    [151, true],
  ])('for a free script of %i words, isTruncated is %s', (wordCount, isTruncated) => {
    const { getState } = openPrompter({ bodies: [createNumberedWords(wordCount)], isPro: false });

    expect(getState().script).toMatchObject({ text: createNumberedWords(150), isTruncated });
  });

  test('continues at word 150 when Pro is bought at the limit', async () => {
    const { stores, getState } = await playPrompter(151_000, { bodies: [createNumberedWords(300)], isPro: false });

    stores.entitlement.setState({ pro: true });

    expect(getReadingLineText(getState())).toContain('word150');
  });

  test('applies the free limit in Rehearse', () => {
    const { controller, getState } = createTestPrompter({ bodies: ['', createNumberedWords(300)], isPro: false });

    controller.startRehearsal('script1');

    expect(getState().script).toMatchObject({ wordCount: 150, isTruncated: true });
  });

  test('does not carry the position of a rehearsal to the monitor', () => {
    const { controller, getState } = createTestPrompter({ bodies: [TEN_LINES] });
    controller.startRehearsal('script0');
    controller.stepLine(4);

    controller.endRehearsal();
    controller.openPrompter();

    expect(getReadingLineText(getState())).toBe('word1');
  });
});

describe('reopening', () => {
  function reopenAfterChange(applyChange) {
    const prompter = openPrompter();
    const { layout: previousLayout } = prompter.getState();
    prompter.controller.closePrompter();
    applyChange(prompter);
    prompter.controller.openPrompter();
    return { ...prompter.getState(), previousLayout };
  }

  test('reuses the lines of an unchanged script', () => {
    const { layout, previousLayout } = reopenAfterChange(() => {});

    expect(layout).toBe(previousLayout);
  });

  test('shows an edit', () => {
    const scripts = [{ id: 'script0', title: 'Script', body: 'Edited' }];

    expect(reopenAfterChange(({ stores }) => stores.scripts.setState({ scripts })).script.text).toBe('Edited');
  });

  test('applies a new text size', () => {
    expect(reopenAfterChange(({ controller }) => controller.changePrefs({ fontPt: 48 })).layout.fontPt).toBe(48);
  });
});
