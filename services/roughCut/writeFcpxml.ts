import type { Clip, Sequence, SourceFile, VideoFormat } from '@/services/roughCut/createSequence';
import { createElement, serializeDocument, type XmlElement } from '@/services/roughCut/xmlElements';

/** The first version with `media-rep`. Resolve 18 rejects the newest ones. */
const FCPXML_VERSION = '1.9';
/** Final Cut Pro refuses the whole document if the name of an event or project has one. */
const PATH_SEPARATORS = /[/\\]/g;

function formatTime(frameCount: number, fps: number): string {
  return frameCount === 0 ? '0s' : `${frameCount}/${fps}s`;
}

/** Resource ids alternate between assets and their formats, after the sequence's format. */
function getResourceIds({ fileNumber }: SourceFile): { assetId: string; formatId: string } {
  return { assetId: `r${2 * fileNumber}`, formatId: `r${2 * fileNumber + 1}` };
}

function createFormat(id: string, { width, height, fps }: VideoFormat): XmlElement {
  return createElement('format', [], { id, frameDuration: formatTime(1, fps), width, height });
}

function createFileResources(file: SourceFile): XmlElement[] {
  const { assetId, formatId } = getResourceIds(file);
  const audio = {
    hasAudio: 1,
    audioSources: 1,
    audioChannels: file.audioChannelCount,
    audioRate: file.audioSampleRateHz,
  };
  // The URL is relative to the timeline, so videos in its directory link without a prompt.
  const location = createElement('media-rep', [], {
    kind: 'original-media',
    src: `./${encodeURIComponent(file.fileName)}`,
  });
  const asset = createElement('asset', [location], {
    id: assetId,
    // Resolve relinks by this name, which must include the extension.
    name: file.fileName,
    start: '0s',
    duration: formatTime(file.frameCount, file.fps),
    hasVideo: 1,
    format: formatId,
    ...(file.audioChannelCount > 0 && audio),
  });
  return [createFormat(formatId, file), asset];
}

function createAssetClip({ file, sourceStartFrame, startFrame, frameCount, markers }: Clip, fps: number): XmlElement {
  const { assetId, formatId } = getResourceIds(file);
  // Final Cut Pro would otherwise retime a clip whose rate is close to the project's.
  const conformRate =
    file.fps === fps ? [] : [createElement('conform-rate', [], { scaleEnabled: 0, srcFrameRate: file.fps })];
  const markerElements = markers.map(({ frameOffset, text }) =>
    createElement('marker', [], {
      start: formatTime(sourceStartFrame + Math.floor((frameOffset * file.fps) / fps), file.fps),
      duration: formatTime(1, file.fps),
      value: text,
    }),
  );
  return createElement('asset-clip', [...conformRate, ...markerElements], {
    ref: assetId,
    name: file.fileName,
    offset: formatTime(startFrame, fps),
    start: formatTime(sourceStartFrame, file.fps),
    duration: formatTime(frameCount, fps),
    format: formatId,
    tcFormat: 'NDF',
  });
}

/** The timeline for Final Cut Pro and DaVinci Resolve. */
export function writeFcpxml(sequence: Sequence): string {
  const { title, fps, frameCount, files, clips } = sequence;
  const resources = createElement('resources', [createFormat('r1', sequence), ...files.flatMap(createFileResources)]);
  const spine = createElement(
    'spine',
    clips.map((clip) => createAssetClip(clip, fps)),
  );
  const sequenceElement = createElement('sequence', [spine], {
    format: 'r1',
    duration: formatTime(frameCount, fps),
    tcStart: '0s',
    tcFormat: 'NDF',
    audioLayout: 'stereo',
    audioRate: '48k',
  });
  const name = title.replace(PATH_SEPARATORS, '-');
  const event = createElement('event', [createElement('project', [sequenceElement], { name })], { name });
  return serializeDocument(
    createElement('fcpxml', [resources, createElement('library', [event])], { version: FCPXML_VERSION }),
  );
}
