import { getReadingLineText, getRemainingSec, isAtScriptEnd } from '@/services/prompter/prompterStore';
import { FakeClock } from '@/test/FakeClock';
import { openPrompter, playPrompter } from '@/test/prompter/openPrompter';
import { createNumberedWords } from '@/test/prompter/scriptSamples';

/** Fires each timer on the first frame after it falls due. */
class FrameAlignedClock extends FakeClock {
  constructor(refreshRateHz) {
    super();
    this.frameMs = 1000 / refreshRateHz;
  }

  startTimeout(delayMs, callback) {
    return super.startTimeout((Math.floor(delayMs / this.frameMs) + 1) * this.frameMs, callback);
  }
}

describe('playback', () => {
  test('opens paused on the first line', async () => {
    const { clock, getState } = openPrompter();

    await clock.advanceTime(5000);

    expect(getReadingLineText(getState())).toBe('word1');
  });

  test.each([
    [999, 'word1'],
    [1000, 'word2'],
    [4500, 'word5'],
  ])('after %i ms at one line per second, the reading line is %s', async (elapsedMs, expectedText) => {
    const { getState } = await playPrompter(elapsedMs);

    expect(getReadingLineText(getState())).toBe(expectedText);
  });

  test.each([
    [60, 24],
    [60, 96],
    [120, 24],
    [120, 96],
  ])('300 words at 150 wpm take 120 s at %i Hz and %i pt', async (refreshRateHz, fontPt) => {
    const clock = new FrameAlignedClock(refreshRateHz);
    const { getState } = await playPrompter(119_900, {
      bodies: [createNumberedWords(300)],
      prefs: { speedWpm: 150, fontPt },
      clock,
    });
    expect(isAtScriptEnd(getState())).toBe(false);

    await clock.advanceTime(200);

    expect(isAtScriptEnd(getState())).toBe(true);
  });

  test('resumes with the rest of the line duration after a pause', async () => {
    const { controller, clock, getState } = await playPrompter(1600);
    controller.togglePlayback();
    await clock.advanceTime(30_000);

    controller.togglePlayback();
    await clock.advanceTime(450);

    expect(getReadingLineText(getState())).toBe('word3');
  });

  test('applies a new speed from the current position', async () => {
    const { controller, clock, getState } = await playPrompter(2000);

    controller.changePrefs({ speedWpm: 120 });
    await clock.advanceTime(2000);

    expect(getReadingLineText(getState())).toBe('word7');
  });

  test('reports the time left', async () => {
    const { getState } = await playPrompter(3000);

    expect(getRemainingSec(getState())).toBe(7);
  });

  test('stops at the end of the script', async () => {
    const { getState } = await playPrompter(10_000);

    expect(getState()).toMatchObject({ isPlaying: false, lineIndex: 10 });
  });

  test('plays from the beginning after the end', async () => {
    const { controller, getState } = await playPrompter(10_000);

    controller.togglePlayback();

    expect(getState()).toMatchObject({ isPlaying: true, lineIndex: 0 });
  });

  test('plays a script that has no words at one word a line', async () => {
    const { getState } = await playPrompter(1000, { bodies: ['🎬\n👋\n❤️'] });

    expect(getReadingLineText(getState())).toBe('👋');
  });

  test('pauses when the app leaves the foreground', async () => {
    const { foreground, getState } = await playPrompter(1000);

    foreground.emit(false);

    expect(getState().isPlaying).toBe(false);
  });

  test('leaves no timer after closing', async () => {
    const { controller, clock } = await playPrompter(1500);

    controller.closePrompter();

    expect(clock.timerCount).toBe(0);
  });
});

describe('position', () => {
  test('the same word stays on the reading line from 32 to 72 pt and through a rotation', () => {
    const { controller, getState } = openPrompter({ bodies: [createNumberedWords(300)] });
    controller.stepLine(20);
    const [word] = getReadingLineText(getState()).split(' ');

    controller.changePrefs({ fontPt: 72 });
    expect(getReadingLineText(getState())).toBe(word);
    controller.setColumnWidth(900);

    expect(getReadingLineText(getState()).split(' ')).toContain(word);
  });

  test('does not drift over repeated size changes', () => {
    const { controller, getState } = openPrompter({ bodies: [createNumberedWords(300)] });
    controller.stepLine(21);

    for (const stepCount of [-1, -1, 5, 9, -12]) controller.stepFontSize(stepCount);

    expect(getState().lineIndex).toBe(21);
  });

  test('holds the script during a drag', async () => {
    const { controller, clock, getState } = await playPrompter(6000);

    controller.dragScript(getState().layout.lines[2].topDp + 10);
    await clock.advanceTime(3000);

    expect(getReadingLineText(getState())).toBe('word3');
  });

  test('dragging back while playing continues from where it was released', async () => {
    const { controller, clock, getState } = await playPrompter(6000);

    controller.dragScript(getState().layout.lines[2].topDp);
    controller.endDrag();
    await clock.advanceTime(1000);

    expect(getReadingLineText(getState())).toBe('word4');
  });

  test('stays on the first line when stepping back from it', () => {
    const { controller, getState } = openPrompter();

    controller.stepLine(-1);

    expect(getReadingLineText(getState())).toBe('word1');
  });

  test('reopens where it was closed', async () => {
    const { controller, getState } = await playPrompter(3000);

    controller.closePrompter();
    controller.openPrompter();

    expect(getReadingLineText(getState())).toBe('word4');
  });
});
