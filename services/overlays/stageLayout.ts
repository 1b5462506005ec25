import { clampToRange } from '@/services/math/clampToRange';
import { fitRectangle, type Rectangle, type Size } from '@/services/overlays/pictureGeometry';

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
/** A picture that would have to shrink below this length stays behind the script instead. */
const MIN_PICTURE_LENGTH = 96;

export type StageEdge = 'top' | 'bottom' | 'start' | 'end';
type Insets = Partial<Record<StageEdge, number>>;

/** The script's text, at the edge nearest the lens. */
export interface ScriptArea {
  edge: StageEdge;
  /** The height of a band at the top or bottom, or the width of a column at a side. */
  length: number;
}

export interface StageInputs {
  stage: Size;
  aspectRatio: number;
  bottomInset: number;
  script: ScriptArea | null;
  /** An open sheet leaves only the first row of the top line. */
  isSheetOpen: boolean;
  /** While mirroring, the height of all that is at the bottom, since nothing may cover the picture. Otherwise null. */
  mirroringFooterHeight: number | null;
}

/** Each `x` is measured from the stage's start edge, which is its right edge in a right-to-left layout. */
export interface StageLayout {
  picture: Rectangle;
  /** The full-height column that holds the lines, the script and the messages. */
  panel: { x: number; width: number };
  isPanelBesidePicture: boolean;
  /** Null without a script. It fills a panel that is beside the picture. */
  script: ScriptArea | null;
  hasSingleTopRow: boolean;
  hasSingleBottomRow: boolean;
  bottomInset: number;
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

/** The part of the stage that neither the lines nor the script cover. */
function getClearArea({ stage, bottomInset, script, isSheetOpen, mirroringFooterHeight }: StageInputs): Rectangle {
  const { hasSingleTopRow, hasSingleBottomRow } = getRowLayout(stage.width);
  const hasSecondTopRow = !hasSingleTopRow && !isSheetOpen && script === null && mirroringFooterHeight === null;
  const controlsHeight = isSheetOpen ? 0 : BOTTOM_ROW_HEIGHT * (hasSingleBottomRow ? 1 : 2) + bottomInset;
  const insets = {
    top: TOP_ROW_HEIGHT + (hasSecondTopRow ? SECOND_ROW_HEIGHT : 0),
    bottom: mirroringFooterHeight ?? controlsHeight,
    start: 0,
    end: 0,
  };
  if (script !== null) insets[script.edge] += script.length;
  return insetRectangle(stage, insets);
}

/** The part of the stage that a camera's picture may fill. */
function getPictureBounds({ stage, aspectRatio, script }: StageInputs): Rectangle {
  if (script === null) return insetRectangle(stage, {});
  const isColumn = isSideEdge(script.edge);
  const stageLength = isColumn ? stage.width : stage.height;
  const uncoveredLength = stageLength - script.length - (script.edge === 'top' ? TOP_ROW_HEIGHT : 0);
  if (uncoveredLength < MIN_PICTURE_LENGTH) return insetRectangle(stage, {});

  const coversLongerSide = isColumn ? aspectRatio > 1 : aspectRatio < 1;
  const pictureLength = coversLongerSide ? uncoveredLength / (1 - MAX_SCRIPT_OVERLAP) : uncoveredLength;
  return insetRectangle(stage, { [script.edge]: Math.max(0, stageLength - pictureLength) });
}

/** The picture is as large as its bounds allow, and as much of it as possible is in the clear area. */
function placePicture(inputs: StageInputs): Rectangle {
  const clearArea = getClearArea(inputs);
  const bounds = inputs.mirroringFooterHeight === null ? getPictureBounds(inputs) : clearArea;
  const { width, height } = fitRectangle(bounds, inputs.aspectRatio);
  const spareHeight = clearArea.height - height;
  const x = clearArea.x + (clearArea.width - width) / 2;
  const y = clearArea.y + Math.min(spareHeight / 2, Math.max(0, spareHeight - MESSAGE_HEIGHT));
  return {
    x: clampToRange(x, { min: bounds.x, max: bounds.x + bounds.width - width }),
    y: clampToRange(y, { min: bounds.y, max: bounds.y + bounds.height - height }),
    width,
    height,
  };
}

/** Joins both black bars into one panel: at the lens for a script, and otherwise next to the capture bar. */
function getSidePanelLayout({ stage, aspectRatio, bottomInset, script }: StageInputs, barWidth: number): StageLayout {
  const width = script === null ? Math.min(barWidth, MAX_SIDE_PANEL_WIDTH) : barWidth;
  const edge = script === null || script.edge === 'end' ? 'end' : 'start';
  const bounds = insetRectangle(stage, { [edge]: width });
  const picture = fitRectangle(bounds, aspectRatio);
  return {
    picture: { ...picture, x: bounds.x + picture.x },
    panel: { x: edge === 'start' ? 0 : stage.width - width, width },
    isPanelBesidePicture: true,
    script: script && { edge, length: width },
    ...getRowLayout(width),
    bottomInset,
  };
}

/** Divides the monitor between the picture and what is drawn with it. Black bars are used before the picture is. */
export function getStageLayout(inputs: StageInputs): StageLayout {
  const { stage, aspectRatio, bottomInset, script, isSheetOpen } = inputs;
  const barWidth = stage.width - fitRectangle(stage, aspectRatio).width;
  const canUseSidePanel = stage.width > stage.height && (script !== null || !isSheetOpen);
  if (canUseSidePanel && barWidth >= MIN_SIDE_PANEL_WIDTH) return getSidePanelLayout(inputs, barWidth);

  return {
    picture: placePicture(inputs),
    panel: { x: 0, width: stage.width },
    isPanelBesidePicture: false,
    script,
    ...getRowLayout(stage.width),
    bottomInset,
  };
}
