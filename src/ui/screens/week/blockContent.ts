import type { Frame } from '../period/canvas/shapes';

export const ICON_SIZE = 14;
export const LINE_HEIGHT = 15;

const MIN_ICON_SIDE = ICON_SIZE + 2;
/** The columns of a phone are narrower than this. */
const MIN_CENTERED_NAME_WIDTH = 52;
const MIN_STACKED_NAME_WIDTH = 68;
const MIN_INLINE_NAME_WIDTH = 100;
const PADDING = 5;
const ICON_INDENT = ICON_SIZE + 4;
/** The gap between an icon and the text beneath it. */
const ICON_GAP = 2;

export interface BlockContent {
  /** The top left corner of the icon. */
  icon?: { left: number; top: number };
  name?: Frame;
  /** The name is centered, in a smaller font. */
  isNameCompact?: boolean;
  startTime?: Frame;
}

function layOutIcon({ left, top, width, height }: Frame): BlockContent {
  if (Math.min(width, height) < MIN_ICON_SIDE) {
    return {};
  }
  return { icon: { left: left + (width - ICON_SIZE) / 2, top: top + (height - ICON_SIZE) / 2 } };
}

/** The icon above the name, both centered. */
function layOutCentered({ left, top, width, height }: Frame): BlockContent {
  const iconHeight = height >= ICON_SIZE + LINE_HEIGHT + 2 * PADDING ? ICON_SIZE + ICON_GAP : 0;
  const contentTop = top + (height - iconHeight - LINE_HEIGHT) / 2;
  return {
    icon: iconHeight > 0 ? { left: left + (width - ICON_SIZE) / 2, top: contentTop } : undefined,
    name: { left, top: contentTop + iconHeight, width, height: LINE_HEIGHT },
    isNameCompact: true,
  };
}

/** Lines from the top left corner. A single line is centered vertically. */
function layOutLines({ left, top, width, height }: Frame): BlockContent {
  const lineCount = Math.floor((height - 2 * PADDING) / LINE_HEIGHT);
  const contentTop = top + (lineCount >= 2 ? PADDING : (height - LINE_HEIGHT) / 2);
  const icon = { left: left + PADDING, top: contentTop };
  const getLineFrame = (offsetY: number, indent: number) => ({
    left: left + PADDING + indent,
    top: contentTop + offsetY,
    width: width - 2 * PADDING - indent,
    height: LINE_HEIGHT,
  });
  if (width >= MIN_INLINE_NAME_WIDTH) {
    const startTime = lineCount >= 2 ? getLineFrame(LINE_HEIGHT, ICON_INDENT) : undefined;
    return { icon, name: getLineFrame(0, ICON_INDENT), startTime };
  }
  if (lineCount < 2) {
    return { name: getLineFrame(0, 0) };
  }
  const nameOffsetY = ICON_SIZE + ICON_GAP;
  const startTime = lineCount >= 3 ? getLineFrame(nameOffsetY + LINE_HEIGHT, 0) : undefined;
  return { icon, name: getLineFrame(nameOffsetY, 0), startTime };
}

/** Omits the parts that do not fit in `frame`. */
export function layOutBlockContent(frame: Frame): BlockContent {
  if (frame.width < MIN_CENTERED_NAME_WIDTH || frame.height < LINE_HEIGHT) {
    return layOutIcon(frame);
  }
  return frame.width < MIN_STACKED_NAME_WIDTH ? layOutCentered(frame) : layOutLines(frame);
}
