// Writes speechTraces.json: `npx tsx test/prompter/generateSpeechTraces.ts`, with espeak-ng and sox on PATH.
// A trace is the RMS level, per 100 ms, of synthesized sentences with pauses, mixed with synthesized noise.
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import path from 'node:path';

const SAMPLE_RATE = 16_000;
const FRAME_LENGTH = SAMPLE_RATE / 10;
const RAW_OUTPUT = ['-r', `${SAMPLE_RATE}`, '-c', '1', '-t', 'f32', '-'];
const TRIM_SILENCE = ['silence', '1', '0.01', '0.5%', 'reverse'];

const SENTENCES = [
  { pauseBeforeSec: 2, text: 'Most people film with the wrong camera' },
  { pauseBeforeSec: 1.5, text: 'Today I will show you what the back lens can really do' },
  {
    pauseBeforeSec: 8,
    text: 'Put the phone at eye level and take two steps back then find a window and turn until the light falls on one side of your face and lock the exposure so the picture stays the same when you move your hands',
  },
  { pauseBeforeSec: 1, text: 'That is the whole setup' },
  { pauseBeforeSec: 3, text: 'You will never have to guess whether you were in the frame again' },
];

const CONDITIONS = {
  quietRoom: { voice: 'en-us+f3', wpm: 150, speechDb: -24, noise: ['pinknoise'], noiseDb: -66 },
  softVoice: { voice: 'en-gb', wpm: 120, speechDb: -46, noise: ['pinknoise'], noiseDb: -66 },
  fanNoise: { voice: 'en-us', wpm: 175, speechDb: -26, noise: ['pinknoise'], noiseDb: -36 },
  trafficNoise: {
    voice: 'en-gb+f2',
    wpm: 150,
    speechDb: -24,
    noise: ['brownnoise', 'highpass', '60', 'tremolo', '0.15', '40'],
    noiseDb: -36,
  },
};

function runSox(soxArguments, input) {
  return new Float32Array(
    Uint8Array.from(execFileSync('sox', ['-R', '-V1', ...soxArguments], { input, maxBuffer: 1e8 })).buffer,
  );
}

function measureLevelDb(samples) {
  return 10 * Math.log10(samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length);
}

function scaleToLevel(samples, levelDb) {
  const gain = 10 ** ((levelDb - measureLevelDb(samples)) / 20);
  return samples.map((sample) => sample * gain);
}

function createTrace({ voice, wpm, speechDb, noise, noiseDb }) {
  const mix = scaleToLevel(runSox(['-n', ...RAW_OUTPUT, 'synth', '60', ...noise]), noiseDb);
  const speechFrameRanges = [];
  let frameCount = 0;
  for (const { pauseBeforeSec, text } of SENTENCES) {
    const wave = execFileSync('espeak-ng', ['-v', voice, '-s', `${wpm}`, '--stdout', text], { maxBuffer: 1e8 });
    const speech = runSox(['-t', 'wav', '-', ...RAW_OUTPUT, ...TRIM_SILENCE, ...TRIM_SILENCE], wave);
    const startFrame = frameCount + pauseBeforeSec * 10;
    scaleToLevel(speech, speechDb).forEach((sample, index) => (mix[startFrame * FRAME_LENGTH + index] += sample));
    frameCount = startFrame + Math.ceil(speech.length / FRAME_LENGTH);
    speechFrameRanges.push([startFrame, frameCount]);
  }
  const levelsDb = Array.from({ length: frameCount + 20 }, (_, frame) =>
    Math.round(measureLevelDb(mix.subarray(frame * FRAME_LENGTH, (frame + 1) * FRAME_LENGTH))),
  );
  return { speechFrameRanges, levelsDb };
}

const traces = Object.entries(CONDITIONS).map(([name, condition]) => [name, createTrace(condition)]);
writeFileSync(path.resolve('test/prompter/speechTraces.json'), JSON.stringify(Object.fromEntries(traces)));
