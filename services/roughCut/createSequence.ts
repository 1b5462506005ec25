import { clampToRange } from '@/services/math/clampToRange';
import type { CutSentence } from '@/services/roughCut/createCut';
import { findCuedSentenceIndex, type Cue, type ParsedScript } from '@/services/scriptText/parseScript';
import { clipRanges, type TextRange } from '@/services/scriptText/TextRange';
import type { TimeRange } from '@/services/speech/sentenceReadings';
import type { Take } from '@/services/takes/Take';

/** For a file whose format the camera could not read, which it reports with a `width` of 0. */
const FALLBACK_FORMAT = {
  width: 1920,
  height: 1080,
  rotationDegrees: 0,
  audioChannelCount: 2,
  audioSampleRateHz: 48_000,
};

/** The size is that of the upright picture: editors apply a file's rotation when they read it. */
export interface VideoFormat {
  width: number;
  height: number;
  fps: number;
}

export interface SourceFile extends VideoFormat {
  /** From 1. */
  fileNumber: number;
  fileName: string;
  frameCount: number;
  audioChannelCount: number;
  audioSampleRateHz: number;
}

/** `sourceStartFrame` is at the file's rate, and every other frame number at the sequence's. */
export interface Clip {
  file: SourceFile;
  sourceStartFrame: number;
  startFrame: number;
  frameCount: number;
  markers: { frameOffset: number; text: string }[];
}

export interface Sequence extends VideoFormat {
  title: string;
  frameCount: number;
  files: SourceFile[];
  clips: Clip[];
  /** In the sequence's time. */
  sentences: CutSentence[];
}

function createSourceFile({ fileName, fps, durationMs, trackFormat }: Take, fileNumber: number): SourceFile {
  const { width, height, rotationDegrees, ...audioFormat } = trackFormat?.width ? trackFormat : FALLBACK_FORMAT;
  const size = rotationDegrees % 180 === 0 ? { width, height } : { width: height, height: width };
  return { fileNumber, fileName, fps, frameCount: Math.floor((durationMs * fps) / 1000), ...size, ...audioFormat };
}

/** The format that fills most of the cut. */
function findMainFormat(cut: CutSentence[]): VideoFormat {
  const totals = new Map<string, { format: VideoFormat; durationMs: number }>();
  for (const { take, startMs, endMs } of cut) {
    const { width, height, fps } = createSourceFile(take, 0);
    const key = [width, height, fps].join();
    totals.set(key, {
      format: { width, height, fps },
      durationMs: (totals.get(key)?.durationMs ?? 0) + endMs - startMs,
    });
  }
  return [...totals.values()].sort((first, second) => second.durationMs - first.durationMs)[0].format;
}

/** Groups the sentences that no cut separates. */
function findRuns(cut: CutSentence[]): CutSentence[][] {
  const runs: CutSentence[][] = [];
  cut.forEach((sentence, index) => {
    const isContinuous = cut[index - 1]?.take === sentence.take && cut[index - 1].endMs === sentence.startMs;
    if (isContinuous) runs[runs.length - 1].push(sentence);
    else runs.push([sentence]);
  });
  return runs;
}

function groupCuesBySentence(parsed: ParsedScript): Cue[][] {
  const groups = parsed.sentences.map((): Cue[] => []);
  for (const cue of parsed.cues) {
    if (cue.text !== '') groups[findCuedSentenceIndex(parsed, cue.start)].push(cue);
  }
  return groups;
}

function countSpokenCharacters({ spokenRanges }: ParsedScript, range: TextRange): number {
  return clipRanges(spokenRanges, range).reduce((count, { start, end }) => count + Math.max(0, end - start), 0);
}

/** When the text at `offset` is spoken, assuming an even pace through the sentence. */
export function getSpokenTimeMs(parsed: ParsedScript, { sentenceIndex, speech }: CutSentence, offset: number): number {
  const sentence = parsed.sentences[sentenceIndex];
  if (offset <= sentence.start) return speech.startMs;
  if (offset >= sentence.end) return speech.endMs;
  const fraction =
    countSpokenCharacters(parsed, { start: sentence.start, end: offset }) / countSpokenCharacters(parsed, sentence);
  return speech.startMs + fraction * (speech.endMs - speech.startMs);
}

function createClip(run: CutSentence[], file: SourceFile, { fps, frameCount: startFrame }: Sequence): Clip {
  const sourceStartFrame = Math.round((run[0].startMs * file.fps) / 1000);
  const sourceEndFrame = Math.min(file.frameCount, Math.round((run[run.length - 1].endMs * file.fps) / 1000));
  const frameCount = Math.floor(((sourceEndFrame - sourceStartFrame) * fps) / file.fps);
  return { file, sourceStartFrame, startFrame, frameCount, markers: [] };
}

function convertToSequenceTime(range: TimeRange, clip: Clip, fps: number): TimeRange {
  const [startMs, endMs] = [range.startMs, range.endMs].map((sourceMs) => {
    const offsetMs = sourceMs - (1000 * clip.sourceStartFrame) / clip.file.fps;
    return Math.round(
      (1000 * clip.startFrame) / fps + clampToRange(offsetMs, { min: 0, max: (1000 * clip.frameCount) / fps }),
    );
  });
  return { startMs, endMs };
}

/** Lays out a cut on whole frames, without gaps. `cut` must not be empty. */
export function createSequence(title: string, parsed: ParsedScript, cut: CutSentence[]): Sequence {
  const sequence: Sequence = { ...findMainFormat(cut), title, frameCount: 0, files: [], clips: [], sentences: [] };
  const cuesBySentence = groupCuesBySentence(parsed);
  const filesByTake = new Map<Take, SourceFile>();

  for (const run of findRuns(cut)) {
    const { take } = run[0];
    const clip = createClip(run, filesByTake.get(take) ?? createSourceFile(take, filesByTake.size + 1), sequence);
    if (clip.frameCount < 1) continue;
    filesByTake.set(take, clip.file);
    sequence.clips.push(clip);
    sequence.frameCount += clip.frameCount;

    for (const sourceSentence of run) {
      const speech = convertToSequenceTime(sourceSentence.speech, clip, sequence.fps);
      const sentence = { ...sourceSentence, ...convertToSequenceTime(sourceSentence, clip, sequence.fps), speech };
      sequence.sentences.push(sentence);
      for (const { start, text } of cuesBySentence[sentence.sentenceIndex]) {
        const frame = Math.round((getSpokenTimeMs(parsed, sentence, start) * sequence.fps) / 1000);
        clip.markers.push({ frameOffset: Math.min(clip.frameCount - 1, frame - clip.startFrame), text });
      }
    }
  }
  return { ...sequence, files: [...filesByTake.values()] };
}
