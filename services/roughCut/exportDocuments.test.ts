import { unzipSync } from 'fflate/browser';
import Papa from 'papaparse';

import { createRoughCutDocument } from '@/services/roughCut/exportDocuments';
import { ScriptIndex } from '@/services/takes/ScriptIndex';
import { createTimedTake } from '@/test/takes/createTimedTake';
import { readElements, readZip } from '@/test/takes/readExport';

const BODY = '# Hook\n[Smile] Hello **there**.\n# Outro\nSee you [wave] very soon.';
const PLATFORM = { clock: { getDate: () => new Date(2027, 0, 9) }, wordBreaker: { findWordStarts: () => [] } };
const TEXT = { t: (key) => key.split('.').at(-1), describeProblems: () => [] };
const FORMAT = { width: 1920, height: 1080, rotationDegrees: 0, audioChannelCount: 2, audioSampleRateHz: 48_000 };

/** Films each sentence in a take of its own, whose other fields are in `changes`. Each clip lasts 3.5 s. */
function createExport({ title = 'Lighting', body = BODY, changes = [] } = {}) {
  const index = new ScriptIndex({ id: 'id', title, body });
  const takes = index.parsed.sentences.map((_, position) =>
    createTimedTake(index, position + 1, [position], changes[position]),
  );
  return createRoughCutDocument({ index, takes, text: TEXT }, PLATFORM);
}

function exportFiles(options) {
  return readZip(createExport(options).bytes);
}

function readCaptions(body) {
  return exportFiles({ body })
    .srt.trim()
    .split('\n\n')
    .map((caption) => caption.split('\n').slice(2));
}

function readRows(options) {
  return Papa.parse(exportFiles(options).csv, { header: true, skipEmptyLines: true }).data;
}

test('names the files after the words of the title', () => {
  const { fileName, bytes } = createExport({ title: '../光: "A/B"' });

  expect([fileName, ...Object.keys(unzipSync(bytes))]).toEqual([
    '光-A-B_rough-cut.zip',
    '光-A-B_rough-cut.fcpxml',
    '光-A-B_rough-cut.xml',
    '光-A-B_captions.srt',
    '光-A-B_chapters.txt',
    '光-A-B_takes.csv',
  ]);
});

describe('FCPXML', () => {
  test('puts the clips on whole frames, end to end', () => {
    expect(readElements(exportFiles().fcpxml, 'asset-clip')).toMatchObject([
      { name: 'T1.mp4', offset: '0s', start: '53/30s', duration: '105/30s' },
      { name: 'T2.mp4', offset: '105/30s', start: '53/30s', duration: '105/30s' },
    ]);
  });

  test("starts a clip of another rate on its own frame, and ends it on the sequence's", () => {
    const { fcpxml } = exportFiles({ changes: [{}, { fps: 25 }] });

    expect(readElements(fcpxml, 'asset-clip')[1]).toMatchObject({ start: '44/25s', duration: '104/30s' });
  });

  test('gives a rotated file its upright size', () => {
    const { fcpxml } = exportFiles({ body: 'One.', changes: [{ trackFormat: { ...FORMAT, rotationDegrees: 90 } }] });

    expect(readElements(fcpxml, 'format').map(({ width, height }) => `${width}x${height}`)).toEqual([
      '1080x1920',
      '1080x1920',
    ]);
  });

  test('assumes 1080p for a file whose size the camera could not read', () => {
    const { fcpxml } = exportFiles({ body: 'One.', changes: [{ trackFormat: { ...FORMAT, width: 0, height: 0 } }] });

    expect(readElements(fcpxml, 'format')[0]).toMatchObject({ width: '1920', height: '1080' });
  });

  test.each(['event', 'project'])('has no slash in the name of its %s', (tagName) => {
    const { fcpxml } = exportFiles({ title: 'A/B or C\\D' });

    expect(fcpxml).toContain(`<${tagName} name="A-B or C-D">`);
  });

  test("states each file's channel count", () => {
    const changes = [1, 0].map((audioChannelCount) => ({ trackFormat: { ...FORMAT, audioChannelCount } }));

    expect(readElements(exportFiles({ changes }).fcpxml, 'asset').map((asset) => asset.audioChannels)).toEqual([
      '1',
      undefined,
    ]);
  });

  test('refers to a file by a relative URL', () => {
    const { fcpxml } = exportFiles({ changes: [{ fileName: 'é #1.mp4' }] });

    expect(readElements(fcpxml, 'media-rep')[0].src).toBe('./%C3%A9%20%231.mp4');
  });

  test("marks each cue in its file's time", () => {
    expect(readElements(exportFiles().fcpxml, 'marker')).toMatchObject([
      { value: 'Smile', start: '60/30s' },
      { value: 'wave', start: '98/30s' },
    ]);
  });

  test('escapes markup and replaces the characters that XML forbids', () => {
    expect(exportFiles({ body: '[<a b="c"> & \u0001\ud800!] One.' }).fcpxml).toContain(
      'value="&lt;a b=&quot;c&quot;&gt; &amp;   !"',
    );
  });
});

describe('xmeml', () => {
  const readXmeml = (tagName, changes) => readElements(exportFiles({ changes }).xml, tagName);

  test('has an item for the picture and for each channel of a clip', () => {
    const first = { name: 'T1.mp4', start: '0', end: '105', in: '53', out: '158' };
    const second = { name: 'T2.mp4', start: '105', end: '210', in: '53', out: '158' };

    const items = readXmeml('clipitem', [{}, { trackFormat: { ...FORMAT, audioChannelCount: 1 } }]);

    expect(items).toMatchObject([first, second, first, second, first]);
  });

  test('describes each file once', () => {
    expect(readXmeml('file').flatMap(({ pathurl }) => pathurl ?? [])).toEqual(['T1.mp4', 'T2.mp4']);
  });

  test('scales a larger file to fit', () => {
    const parameters = readXmeml('parameter', [{}, { trackFormat: { ...FORMAT, width: 3840, height: 2160 } }]);

    expect(parameters).toMatchObject([{ parameterid: 'scale', value: '50' }]);
  });

  test("marks each cue in the sequence's time", () => {
    expect(readXmeml('marker')).toMatchObject([
      { name: 'Smile', in: '7' },
      { name: 'wave', in: '150' },
    ]);
  });
});

describe('captions', () => {
  test('show the spoken text at its time in the cut', () => {
    expect(exportFiles().srt).toBe(
      '1\n00:00:00,233 --> 00:00:03,233\nHello there.\n\n2\n00:00:03,733 --> 00:00:06,733\nSee you\nvery soon.\n\n',
    );
  });

  test('have at most two lines', () => {
    expect(
      readCaptions('Find a window and turn until the light falls on one side of your face, then hold still.'),
    ).toEqual([['Find a window and turn until the'], ['light falls on one side of your', 'face, then hold still.']]);
  });

  test('keep the punctuation after a cue', () => {
    expect(readCaptions('Hello [wave], all.')).toEqual([['Hello,', 'all.']]);
  });

  test.each([
    ['Use <b> here.', 'Use <\u2060b> here.'],
    ['Go a --> b.', 'Go a --\u2060> b.'],
    ['Say {\\an8} now.', 'Say {\u2060\\an8} now.'],
    ['So 1 < 2 & 3.', 'So 1 < 2 & 3.'],
  ])('keep %j from being read as markup', (body, expectedText) => {
    expect(readCaptions(body)).toEqual([[expectedText]]);
  });
});

describe('chapters', () => {
  test('start with each section', () => {
    expect(exportFiles().txt).toBe('00:00 Hook\n00:03 Outro\n');
  });

  test("use the script's title for text before the first heading", () => {
    expect(exportFiles({ body: 'One.\n# Outro\nTwo.' }).txt).toBe('00:00 Lighting\n00:03 Outro\n');
  });

  test('leave out a section under 10 s, which would invalidate the list', () => {
    const body = '# Hook\nHi.\n# Key\nOne. Two. Three.\n# Fill\nFour. Five. Six.\n# Back\nSeven. Eight. Nine.';

    expect(exportFiles({ body }).txt).toBe('00:00 Key\n00:14 Fill\n00:24 Back\n');
  });
});

describe('the take list', () => {
  test('has the local start time and the duration of each file', () => {
    const startedAt = new Date(2027, 0, 9, 14, 12, 5).toISOString();

    expect(readRows({ changes: [{ startedAt }] })[0]).toMatchObject({
      file: 'T1.mp4',
      section: 'Hook',
      started: '2027-01-09 14:12:05',
      duration: '00:00:06.000',
    });
  });

  test.each(['=1+1', '+1', '-1', '@A1', ' =1', '=1\n+1'])('keeps %j from being a formula', (cameraName) => {
    expect(readRows({ changes: [{ cameraName }] })[0].camera).toBe(`'${cameraName}`);
  });
});
