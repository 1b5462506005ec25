import type { Clip, Sequence, SourceFile, VideoFormat } from '@/services/roughCut/createSequence';
import { createElement, createElements, serializeDocument, type XmlElement } from '@/services/roughCut/xmlElements';

/** The version that Premiere Pro exports. */
const XMEML_VERSION = 4;
const AUDIO_BIT_DEPTH = 16;
const SEQUENCE_SAMPLE_RATE_HZ = 48_000;

/** The video track has `channelNumber` 0. Each audio track holds one channel of the files that have it. */
interface Track {
  channelNumber: number;
  clips: Clip[];
}

function createRate(fps: number): XmlElement[] {
  return createElements({ timebase: fps, ntsc: 'FALSE' });
}

function createTimecode(fps: number): XmlElement[] {
  return createElements({ rate: createRate(fps), string: '00:00:00:00', frame: 0, displayformat: 'NDF' });
}

function createVideoCharacteristics({ width, height, fps }: VideoFormat): XmlElement {
  const fields = { rate: createRate(fps), width, height, pixelaspectratio: 'square', fielddominance: 'none' };
  return createElement('samplecharacteristics', createElements(fields));
}

function createAudioCharacteristics(sampleRateHz: number): XmlElement {
  return createElement('samplecharacteristics', createElements({ depth: AUDIO_BIT_DEPTH, samplerate: sampleRateHz }));
}

function createFileDescription(file: SourceFile): XmlElement[] {
  const audio = [
    createAudioCharacteristics(file.audioSampleRateHz),
    createElement('channelcount', file.audioChannelCount),
  ];
  return createElements({
    name: file.fileName,
    pathurl: encodeURIComponent(file.fileName),
    rate: createRate(file.fps),
    duration: file.frameCount,
    timecode: createTimecode(file.fps),
    media: createElements({ video: [createVideoCharacteristics(file)], ...(file.audioChannelCount > 0 && { audio }) }),
  });
}

/** Premiere Pro shows a clip at its own size unless it is scaled. */
function createScaleFilters(file: SourceFile, sequence: Sequence): XmlElement[] {
  const scalePercent = 100 * Math.min(sequence.width / file.width, sequence.height / file.height);
  if (scalePercent === 100) return [];
  const effect = createElements({
    name: 'Basic Motion',
    effectid: 'basic',
    effectcategory: 'motion',
    effecttype: 'motion',
    mediatype: 'video',
    parameter: createElements({ parameterid: 'scale', name: 'Scale', value: scalePercent }),
  });
  return createElements({ filter: createElements({ effect }) });
}

function getItemId({ startFrame }: Clip, { channelNumber }: Track): string {
  return `clipitem-${startFrame}-${channelNumber}`;
}

function getTrackFields({ channelNumber }: Track): { mediatype: string; trackindex: number } {
  return channelNumber === 0
    ? { mediatype: 'video', trackindex: 1 }
    : { mediatype: 'audio', trackindex: channelNumber };
}

/** Linked items move and trim together. */
function createLinks(clip: Clip, tracks: Track[]): XmlElement[] {
  return tracks.slice(0, clip.file.audioChannelCount + 1).map((track) => {
    const clipindex = track.clips.indexOf(clip) + 1;
    return createElement(
      'link',
      createElements({ linkclipref: getItemId(clip, track), ...getTrackFields(track), clipindex }),
    );
  });
}

function createClipItem(clip: Clip, track: Track, tracks: Track[], sequence: Sequence): XmlElement {
  const { file, startFrame, frameCount } = clip;
  const convertSourceFrame = (frame: number): number => Math.floor((frame * sequence.fps) / file.fps);
  const inFrame = convertSourceFrame(clip.sourceStartFrame);
  const isVideo = track.channelNumber === 0;
  // A file is described at its first use, and referred to by id afterwards.
  const isFirstUse = isVideo && sequence.clips.find((other) => other.file === file) === clip;
  const content = [
    ...createElements({
      name: file.fileName,
      enabled: 'TRUE',
      duration: convertSourceFrame(file.frameCount),
      rate: createRate(sequence.fps),
      start: startFrame,
      end: startFrame + frameCount,
      in: inFrame,
      out: inFrame + frameCount,
    }),
    createElement('file', isFirstUse ? createFileDescription(file) : [], { id: `file-${file.fileNumber}` }),
    ...(isVideo
      ? createScaleFilters(file, sequence)
      : createElements({ sourcetrack: createElements(getTrackFields(track)) })),
    ...createLinks(clip, tracks),
  ];
  return createElement('clipitem', content, { id: getItemId(clip, track) });
}

function createMarkers({ startFrame, markers }: Clip): XmlElement[] {
  return markers.map(({ frameOffset, text }) =>
    createElement('marker', createElements({ name: text, comment: '', in: startFrame + frameOffset, out: -1 })),
  );
}

/** The timeline for Premiere Pro, in Final Cut Pro 7's format. */
export function writeXmeml(sequence: Sequence): string {
  const channelCount = Math.max(0, ...sequence.files.map((file) => file.audioChannelCount));
  const tracks = Array.from({ length: channelCount + 1 }, (_, channelNumber) => ({
    channelNumber,
    clips: sequence.clips.filter(({ file }) => file.audioChannelCount >= channelNumber),
  }));
  const [videoTrack, ...audioTracks] = tracks.map((track) => {
    const items = track.clips.map((clip) => createClipItem(clip, track, tracks, sequence));
    return createElement('track', items);
  });
  const content = createElements({
    name: sequence.title,
    duration: sequence.frameCount,
    rate: createRate(sequence.fps),
    timecode: createTimecode(sequence.fps),
    media: createElements({
      video: [createElement('format', [createVideoCharacteristics(sequence)]), videoTrack],
      audio: [createElement('format', [createAudioCharacteristics(SEQUENCE_SAMPLE_RATE_HZ)]), ...audioTracks],
    }),
  });
  const sequenceElement = createElement('sequence', [...content, ...sequence.clips.flatMap(createMarkers)], {
    id: 'sequence-1',
  });
  return serializeDocument(createElement('xmeml', [sequenceElement], { version: XMEML_VERSION }));
}
