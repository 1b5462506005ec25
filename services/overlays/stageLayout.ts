import { clampToRange } from '@/services/math/clampToRange';
import { fitRectangle, type Rectangle, type Size } from '@/services/overlays/pictureGeometry';
import { FACE_ZONE, MIN_PICTURE_LENGTH, uncoverFace, type CoveredHeights } from '@/services/overlays/uncoverFace';

export const TOP_ROW_HEIGHT = 52;
export const SECOND_ROW_HEIGHT = 48;
export const BOTTOM_ROW_HEIGHT = 52;

/** A black bar of this width holds both lines, so that nothing is drawn over the picture. */
const MIN_SIDE_PANEL_WIDTH = 300;
const MAX_SIDE_PANEL_WIDTH = 420;
const MIN_SINGLE_TOP_ROW_WIDTH = 640;
const MIN_SINGLE_BOTTOM_ROW_WIDTH = 480;
/** A letterboxed picture leaves this much of the bar below it for a message. */
const MESSAGE_HEIGHT = 120;
/** The script may cover this fraction of the picture's longer side, which leaves a centered face clear. */
const MAX_SCRIPT_OVERLAP = 1 / 3;
/** With a sheet open, the picture is too small to lie under the top line. */
const SHEET_PICTURE_INSETS = { top: TOP_ROW_HEIGHT, bottom: 8 };
/** In a panel beside the picture, a message leaves this much to the script. */
const MIN_PANEL_SCRIPT_HEIGHT = 100;
/** Of a script that shares with the picture what a sheet leaves of a phone's screen. */
export const REDUCED_SCRIPT_SCALE = 2 / 3;

export type StageEdge = 'top' | 'bottom' | 'start' | 'end';
type Insets = Partial<Record<StageEdge, number>>;

/** The script's text, at the edge nearest the lens. */
export interface ScriptArea {
  edge: StageEdge;
  /** The height of a band at the top or bottom, or the width of a column at a side. */
  length: number;
  /** The text is drawn at `REDUCED_SCRIPT_SCALE`. */
  isReduced?: boolean;
}

export interface StageInputs {
  stage: Size;
  aspectRatio: number;
  bottomInset: number;
  script: ScriptArea | null;
  /** An open sheet leaves only the first row of the top line. */
  isSheetOpen: boolean;
  /** False while a card in the picture's position says why there is none. The card needs the stage's width. */
  hasPicture: boolean;
  /** Nothing may cover a mirrored screen. */
  isMirroring: boolean;
  /** The measured heights of the top line, and of the bottom line with the messages above it. */
  lineHeights: CoveredHeights;
}

/** Each `x` is measured from the stage's start edge, which is its right edge in a right-to-left layout. */
export interface StageLayout {
  picture: Rectangle;
  /** `picture` without regard to `lineHeights`. Whatever decides a line's height uses this one, or layout would loop. */
  basePicture: Rectangle;
  /** The full-height column that holds the lines, the script and the messages. */
  panel: { x: number; width: number };
  isPanelBesidePicture: boolean;
  /** Null without a script. It fills a panel that is beside the picture. */
  script: ScriptArea | null;
  hasSingleTopRow: boolean;
  hasSingleBottomRow: boolean;
  bottomInset: number;
  /** What fits above the bottom line at its tallest, without covering the face or crowding out the script. */
  maxMessageHeight: number;
}

export function isSideEdge(edge: StageEdge): boolean {
  return edge === 'start' || edge === 'end';
}

function insetRectangle({ width, height }: Size, { top = 0, bottom = 0, start = 0, end = 0 }: Insets): Rectangle {
  return { x: start, y: top, width: Math.max(0, width - start - end), height: Math.max(0, height - top - bottom) };
}

function getRowLayout(panelWidth: number): Pick<StageLayout, 'hasSingleTopRow' | 'hasSingleBottomRow'> {
  return {
    hasSingleTopRow: panelWidth >= MIN_SINGLE_TOP_ROW_WIDTH,
    hasSingleBottomRow: panelWidth >= MIN_SINGLE_BOTTOM_ROW_WIDTH,
  };
}

function getTopLineHeight(panelWidth: number, { script, isSheetOpen, isMirroring }: StageInputs): number {
  const hasSecondRow = !getRowLayout(panelWidth).hasSingleTopRow && !isSheetOpen && script === null && !isMirroring;
  return TOP_ROW_HEIGHT + (hasSecondRow ? SECOND_ROW_HEIGHT : 0);
}

/** A script's controls are tallest while it is paused. */
function getMaxBottomLineHeight(panelWidth: number, { script, isSheetOpen, bottomInset }: StageInputs): number {
  if (isSheetOpen) return 0;
  const { hasSingleTopRow, hasSingleBottomRow } = getRowLayout(panelWidth);
  const rowCounts = { camera: hasSingleBottomRow ? 1 : 2, script: hasSingleTopRow ? 2 : 3 };
  return BOTTOM_ROW_HEIGHT * rowCounts[script === null ? 'camera' : 'script'] + bottomInset;
}

function addScriptInset(lineHeights: CoveredHeights, script: ScriptArea | null): Required<Insets> {
  const insets = { ...lineHeights, start: 0, end: 0 };
  if (script !== null) insets[script.edge] += script.length;
  return insets;
}

/** The part of the stage that neither the lines nor the script cover. */
function getClearArea(inputs: StageInputs, bottomLineHeight: number): Rectangle {
  const { stage, script } = inputs;
  const lineHeights = { top: getTopLineHeight(stage.width, inputs), bottom: bottomLineHeight };
  return insetRectangle(stage, addScriptInset(lineHeights, script));
}

/** From the script to the opposite edge of the stage. */
function getUncoveredLength(stage: Size, { edge, length }: ScriptArea): number {
  if (isSideEdge(edge)) return stage.width - length;
  return stage.height - length - (edge === 'top' ? TOP_ROW_HEIGHT : 0);
}

/** Where a sheet leaves no room for both, a reduced script and the picture divide the stage's longer side. */
function fitScriptArea({ stage, script, isSheetOpen, hasPicture }: StageInputs): ScriptArea | null {
  if (script === null || !isSheetOpen || getUncoveredLength(stage, script) >= MIN_PICTURE_LENGTH) return script;
  if (stage.width < stage.height || !hasPicture) return { edge: 'top', length: stage.height / 3, isReduced: true };
  return { edge: script.edge === 'end' ? 'end' : 'start', length: stage.width * REDUCED_SCRIPT_SCALE, isReduced: true };
}

/** The part of the stage that a camera's picture may fill. */
function getPictureBounds({ stage, aspectRatio, script, isSheetOpen }: StageInputs): Rectangle {
  if (script === null) return insetRectangle(stage, isSheetOpen ? SHEET_PICTURE_INSETS : {});
  const uncoveredLength = getUncoveredLength(stage, script);
  if (uncoveredLength < MIN_PICTURE_LENGTH) return insetRectangle(stage, {});

  const isColumn = isSideEdge(script.edge);
  const stageLength = isColumn ? stage.width : stage.height;
  const coversLongerSide = isColumn ? aspectRatio > 1 : aspectRatio < 1;
  const pictureLength = coversLongerSide ? uncoveredLength / (1 - MAX_SCRIPT_OVERLAP) : uncoveredLength;
  return insetRectangle(stage, { [script.edge]: Math.max(0, stageLength - pictureLength) });
}

/** The picture is as large as its bounds allow, and as much of it as possible is in the clear area. */
function placePicture(inputs: StageInputs, bottomLineHeight: number): Rectangle {
  const clearArea = getClearArea(inputs, bottomLineHeight);
  const bounds = inputs.isMirroring ? clearArea : getPictureBounds(inputs);
  const { width, height } = fitRectangle(bounds, inputs.aspectRatio);
  const spareHeight = clearArea.height - height;
  const x = clearArea.x + (clearArea.width - width) / 2;
  const offset = Math.min(spareHeight / 2, Math.max(0, spareHeight - MESSAGE_HEIGHT));
  // A script's controls collapse while it plays, so a picture that is too tall extends toward them.
  const y = clearArea.y + (inputs.script === null ? offset : Math.max(0, offset));
  return {
    x: clampToRange(x, { min: bounds.x, max: bounds.x + bounds.width - width }),
    y: clampToRange(y, { min: bounds.y, max: bounds.y + bounds.height - height }),
    width,
    height,
  };
}

/** The lines span the stage, at its top and bottom edges. */
function getFullWidthLayout(inputs: StageInputs): StageLayout {
  const { stage, bottomInset, script, isMirroring, lineHeights } = inputs;
  const bottomLineHeight = getMaxBottomLineHeight(stage.width, inputs);
  const clearArea = getClearArea(inputs, bottomLineHeight);
  const basePicture = placePicture(inputs, bottomLineHeight);
  const faceBottom = basePicture.y + basePicture.height * FACE_ZONE.bottom;
  return {
    picture: isMirroring
      ? placePicture(inputs, lineHeights.bottom)
      : uncoverFace(basePicture, stage.height, addScriptInset(lineHeights, script)),
    basePicture,
    panel: { x: 0, width: stage.width },
    isPanelBesidePicture: false,
    script,
    ...getRowLayout(stage.width),
    bottomInset,
    maxMessageHeight: clearArea.y + clearArea.height - faceBottom,
  };
}

/** Joins both black bars into one panel: at the lens for a script, and otherwise next to the capture bar. */
function getSidePanelLayout(inputs: StageInputs, barWidth: number): StageLayout {
  const { stage, aspectRatio, bottomInset, script } = inputs;
  const width = script === null ? Math.min(barWidth, MAX_SIDE_PANEL_WIDTH) : barWidth;
  const edge = script === null || script.edge === 'end' ? 'end' : 'start';
  const bounds = insetRectangle(stage, { [edge]: width });
  const fittedPicture = fitRectangle(bounds, aspectRatio);
  const picture = { ...fittedPicture, x: bounds.x + fittedPicture.x };
  const heightBetweenLines = stage.height - getTopLineHeight(width, inputs) - getMaxBottomLineHeight(width, inputs);
  return {
    picture,
    basePicture: picture,
    panel: { x: edge === 'start' ? 0 : stage.width - width, width },
    isPanelBesidePicture: true,
    script: script && { edge, length: width },
    ...getRowLayout(width),
    bottomInset,
    maxMessageHeight: heightBetweenLines - (script === null ? 0 : MIN_PANEL_SCRIPT_HEIGHT),
  };
}

/** Divides the monitor between the picture and what is drawn with it. Black bars are used before the picture is. */
export function getStageLayout(inputs: StageInputs): StageLayout {
  const { stage, aspectRatio, script, isSheetOpen } = inputs;
  const barWidth = stage.width - fitRectangle(stage, aspectRatio).width;
  const canUseSidePanel = stage.width > stage.height && (script !== null || !isSheetOpen);
  if (canUseSidePanel && barWidth >= MIN_SIDE_PANEL_WIDTH) return getSidePanelLayout(inputs, barWidth);
  return getFullWidthLayout({ ...inputs, script: fitScriptArea(inputs) });
}
