import { execFileSync } from 'node:child_process';
import { readFile } from 'node:fs/promises';

import { selectNewScript } from '@/e2e/support/prompter';
import { editCurrentScript, jumpToSection } from '@/e2e/support/sectionedScript';
import { expect, test } from '@/e2e/support/test';
import { readClips, readElements, readZip } from '@/test/takes/readExport';

/** At 60 wpm each sentence is one line of 2 s, after a lead-in of 2 s. */
const BODY =
  '# Hook\n[Say "hi" & <wave>]\nHello there.\n# Key light\nFind light. Turn left.\n# Outro\nUse <b>bold</b>.';

/** Resolves `timeMs` into the section's take number `takeNumber`. The clock is paused. */
async function advanceToTakeTime(preview, takeNumber, timeMs) {
  await expect(async () => {
    await preview.advanceTime(50);
    expect(await preview.monitor.getSession()).toMatchObject({ recordingPhase: 'recording', takeNumber });
  }).toPass({ intervals: [50], timeout: 30_000 });
  const { recordingStartedAtMs } = await preview.monitor.getSession();
  await preview.advanceTime(recordingStartedAtMs + timeMs - (await preview.getTimeMs()));
}

async function stopTake(preview, videoCount) {
  await preview.pressRecordingButton('Stop recording');
  await preview.advanceTime(100);
  await preview.camera.waitForSavedVideos(videoCount);
  await preview.advanceTime(1000);
}

async function filmScript(preview) {
  const { monitor } = preview;
  await preview.pressRecordingButton('Record');
  await advanceToTakeTime(preview, 1, 3800);
  await preview.pressRecordingButton('Retake');
  await advanceToTakeTime(preview, 2, 3800);
  await stopTake(preview, 2);

  await jumpToSection(monitor, 'Key light');
  await preview.pressRecordingButton('Record');
  await advanceToTakeTime(preview, 1, 5500);
  await monitor.getButton('Say again').click();
  await advanceToTakeTime(preview, 1, 12_000);
  await stopTake(preview, 3);
}

async function exportZip(monitor) {
  const download = monitor.page.waitForEvent('download');
  await monitor.getButton('Send to your editor').click();
  return readZip(await readFile(await (await download).path()));
}

/** Throws when `command` exits with an error. */
function runTool(command, toolArguments, input) {
  return execFileSync(command, toolArguments, { input, encoding: 'utf8' }).trim();
}

test('exports the rough cut of a shoot with a retake and a Say again', async ({ preview, camera, monitor }) => {
  // Without speech there are no pauses for a cut to move to.
  await camera.setConditions({ sound: 'quiet' });
  await selectNewScript(monitor, BODY, { speedWpm: 60, fontPt: 24 });
  await preview.pairPhones({ isPro: true });
  await monitor.getButton('Teleprompter').click();
  await preview.setClockPaused(true);
  await filmScript(preview);
  await preview.setClockPaused(false);
  const fileNames = (await camera.getGalleryFiles()).map(({ name }) => name);

  await editCurrentScript(monitor);
  await monitor.getButton('Done').click();
  await monitor.getButton('Takes and rough cut').click();
  await expect(monitor.getText('3 of 3 sections filmed')).toBeVisible();
  const { fcpxml, xml, srt, txt, csv } = await exportZip(monitor);

  await test.step('the timelines have the right takes and ranges', () => {
    const createClip = (fileName, startSec, endSec) => ({
      fileName,
      startSec: expect.closeTo(startSec, 0),
      endSec: expect.closeTo(endSec, 0),
    });
    const expectedClips = [
      createClip(fileNames[1], 1.75, 3.9),
      createClip(fileNames[2], 1.75, 4),
      createClip(fileNames[2], 7.25, 12),
    ];
    expect(readClips(fcpxml)).toEqual(expectedClips);
    const videoItems = readElements(xml, 'clipitem').filter(({ sourcetrack }) => sourcetrack === undefined);
    expect(videoItems.map((item) => ({ fileName: item.name, startSec: item.in / 30, endSec: item.out / 30 }))).toEqual(
      expectedClips,
    );
  });

  await test.step('xmllint reads the cue from both timelines', () => {
    expect(runTool('xmllint', ['--xpath', 'string(//marker/@value)', '-'], fcpxml)).toBe('Say "hi" & <wave>');
    expect(runTool('xmllint', ['--xpath', 'string(//marker/name)', '-'], xml)).toBe('Say "hi" & <wave>');
  });

  await test.step('ffmpeg reads each sentence once, as text', () => {
    const subtitles = runTool('ffmpeg', ['-v', 'error', '-f', 'srt', '-i', '-', '-f', 'ass', '-'], srt);
    const texts = [...subtitles.matchAll(/^Dialogue:.*,,(.*)$/gm)].map(([, text]) => text.replaceAll('\u2060', ''));
    expect(texts).toEqual(['Hello there.', 'Find light.', 'Turn left.', 'Use <b>bold</b>.']);
  });

  await test.step('the chapters and the take list are complete', () => {
    expect(txt).toMatch(/^00:00 Hook\n00:02 Key light\n00:06 Outro\n$/);
    expect(csv.match(/[^"]+\.mp4/g)).toEqual(fileNames);
  });
});

test('"Film this script" leads through pairing to the teleprompter', async ({ camera, monitor }) => {
  await selectNewScript(monitor, BODY);
  await camera.getButton(/^Use as camera/).click();
  await monitor.openTab('Scripts');
  await monitor.getText('Draft').click();
  await monitor.getButton('Takes and rough cut').click();

  await monitor.getButton('Film this script').click();

  await expect(monitor.screen.getByRole('slider', { name: 'Script' })).toHaveAttribute(
    'aria-valuetext',
    'Hello there.',
  );
});
