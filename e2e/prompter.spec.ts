import { decodeVideo } from '@/e2e/support/pictures';
import { getDrawnReadingLine, rehearseScript, selectNewScript } from '@/e2e/support/prompter';
import { expect, test } from '@/e2e/support/test';
import { createNumberedWords, SCRIPT_SAMPLES } from '@/test/prompter/scriptSamples';

const ONE_WORD_PER_LINE = createNumberedWords(140).replaceAll(' ', '\n');

async function openTeleprompter(preview, body, prefs) {
  await selectNewScript(preview.monitor, body, prefs);
  await preview.pairPhones();
  await preview.monitor.getButton('Teleprompter').click();
}

/** True when the first character of the first line is drawn to the left of its last character. */
function isDrawnLeftToRight(phone) {
  return phone.screen
    .getByTestId('script-line')
    .first()
    .evaluate(({ firstChild: text }) => {
      const [firstX, lastX] = [1, text.length - 1].map((index) => {
        const range = new Range();
        range.setStart(text, index);
        range.setEnd(text, index + 1);
        return range.getBoundingClientRect().x;
      });
      return firstX < lastX;
    });
}

async function dragScript(phone, distanceDp) {
  const { x, y, width, height } = await phone.screen.getByTestId('script-viewport').boundingBox();
  const { mouse } = phone.page;
  await mouse.move(x + width / 2, y + height / 2);
  await mouse.down();
  await mouse.move(x + width / 2, y + height / 2 + distanceDp, { steps: 30 });
  await mouse.up();
}

test('acceptance 6: a free 300-word script stops after word 150, and the Pro prompt appears', async ({
  preview,
  monitor,
}) => {
  await openTeleprompter(preview, createNumberedWords(300), { speedWpm: 300 });

  await monitor.getButton('Play script').click();
  await preview.advanceTime(31_000);

  await expect(monitor.screen.getByTestId('script-line').last()).toHaveText(/word150$/);
  await expect(monitor.getText('The free teleprompter stops after word 150.')).toBeInViewport({ ratio: 0.99 });
});

test('acceptance 7: Mirror flips the text horizontally', async ({ preview, monitor }) => {
  await openTeleprompter(preview, SCRIPT_SAMPLES.english);
  await expect.poll(() => isDrawnLeftToRight(monitor)).toBe(true);

  await monitor.getButton('Mirror text').click();

  await expect.poll(() => isDrawnLeftToRight(monitor)).toBe(false);
});

test('15 recordings of one script, with one press each, give 15 playable files', async ({
  preview,
  camera,
  monitor,
  page,
}) => {
  test.slow();
  await openTeleprompter(preview, ONE_WORD_PER_LINE);

  for (let takeNumber = 1; takeNumber <= 15; takeNumber += 1) {
    await preview.pressRecordingButton(takeNumber === 1 ? 'Record' : 'Retake');
    await expect.poll(() => monitor.getSession()).toMatchObject({ recordingPhase: 'recording', takeNumber });
    await monitor.waitForDrawnFrames(5);
  }
  await preview.pressRecordingButton('Stop recording');

  for (const url of await camera.waitForSavedVideos(15)) {
    expect((await decodeVideo(page, url)).durationSec).toBeGreaterThan(0);
  }
});

test('PageDown brings the next line to the reading line', async ({ monitor, page }) => {
  await rehearseScript(monitor, ONE_WORD_PER_LINE);

  await page.keyboard.press('PageDown');

  await expect.poll(() => getDrawnReadingLine(monitor)).toBe('word2');
});

test('a tap plays the script, and its lines advance without the timers of Clock', async ({ preview, monitor }) => {
  await rehearseScript(monitor, ONE_WORD_PER_LINE, { speedWpm: 60 });
  await preview.setClockPaused(true);

  await monitor.screen.getByRole('slider', { name: 'Script' }).click();

  await expect
    .poll(async () => String(await getDrawnReadingLine(monitor)), { intervals: [100] })
    .toMatch(/^word([3-9]|\d\d)$/);
});

for (const [name, prefs, distanceDp] of [
  ['upright', {}, -175],
  ['vertically flipped', { usesBeamSplitter: true, isFlippedVertically: true }, 175],
]) {
  test(`${name} text follows a drag and settles on the nearest line`, async ({ monitor }) => {
    await rehearseScript(monitor, ONE_WORD_PER_LINE, prefs);

    await dragScript(monitor, distanceDp);

    await expect.poll(() => getDrawnReadingLine(monitor)).toBe('word4');
  });
}

test('the same word stays on the reading line through a size change and a rotation', async ({ monitor }) => {
  await rehearseScript(monitor, createNumberedWords(300));
  await monitor.evaluateRuntime(({ prompterController }) => prompterController.seekToLine(20));
  await expect.poll(() => getDrawnReadingLine(monitor)).toBe('word44 word45');

  await monitor.evaluateRuntime(({ prompterController }) => prompterController.changePrefs({ fontPt: 72 }));
  await expect.poll(() => getDrawnReadingLine(monitor)).toBe('word44');
  await monitor.setConditions({ orientation: 'landscape' });

  await expect.poll(() => getDrawnReadingLine(monitor)).toBe('word44 word45');
});

test('an Arabic paragraph that begins with a Latin name is drawn right to left', async ({ monitor }) => {
  await rehearseScript(monitor, SCRIPT_SAMPLES.arabic);

  expect(await isDrawnLeftToRight(monitor)).toBe(false);
});

test('no line is clipped or wrapped again, in any writing system or size', async ({ monitor }) => {
  await rehearseScript(monitor, 'Hello');
  const findOverflowingLines = () =>
    monitor.screen.getByTestId('script-line').evaluateAll((lines) =>
      lines
        .filter((line) => {
          const { left, right } = line.getBoundingClientRect();
          return left < 24 || right > innerWidth - 24 || line.offsetHeight > parseFloat(line.style.lineHeight) + 1;
        })
        .map((line) => line.textContent),
    );

  for (const [name, body] of Object.entries(SCRIPT_SAMPLES)) {
    for (const fontPt of [24, 48, 96]) {
      await selectNewScript(monitor, body, { fontPt });
      await expect(monitor.screen.getByTestId('script-line').first()).toHaveCSS('font-size', `${fontPt}px`);

      await expect.poll(findOverflowingLines, { message: `${name} at ${fontPt} pt` }).toEqual([]);
    }
  }
});
