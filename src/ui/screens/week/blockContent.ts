import type { Frame } from '../period/canvas/shapes';

export const ICON_SIZE = 14;
export const LINE_HEIGHT = 15;

const MIN_ICON_SIDE = ICON_SIZE + 4;
const MIN_NAME_WIDTH = 68;
/** From this width on, the name follows the icon; below it, the name needs the whole line. */
const MIN_INLINE_NAME_WIDTH = 100;
const PADDING = 5;

export interface BlockContent {
  /** The top left corner of the icon. */
  icon: { left: number; top: number } | null;
  name: Frame | null;
  startTime: Frame | null;
}

/** Drops the time, then the name, then the icon as `frame` gets smaller. */
export function layOutBlockContent({ left, top, width, height }: Frame): BlockContent {
  if (height < MIN_ICON_SIDE || width < MIN_ICON_SIDE) {
    return { icon: null, name: null, startTime: null };
  }
  if (width < MIN_NAME_WIDTH) {
    const icon = { left: left + (width - ICON_SIZE) / 2, top: top + (height - ICON_SIZE) / 2 };
    return { icon, name: null, startTime: null };
  }
  const lineCount = Math.floor((height - 2 * PADDING) / LINE_HEIGHT);
  const firstLineTop = top + Math.min(PADDING, (height - LINE_HEIGHT) / 2);
  const icon = { left: left + PADDING, top: firstLineTop };
  const getLineFrame = (lineIndex: number, indent: number) => ({
    left: left + PADDING + indent,
    top: firstLineTop + lineIndex * LINE_HEIGHT,
    width: width - 2 * PADDING - indent,
    height: LINE_HEIGHT,
  });
  const iconIndent = ICON_SIZE + 4;
  if (width >= MIN_INLINE_NAME_WIDTH) {
    const startTime = lineCount >= 2 ? getLineFrame(1, iconIndent) : null;
    return { icon, name: getLineFrame(0, iconIndent), startTime };
  }
  if (lineCount >= 2) {
    return { icon, name: getLineFrame(1.1, 0), startTime: lineCount >= 3 ? getLineFrame(2.1, 0) : null };
  }
  return { icon: null, name: getLineFrame(0, 0), startTime: null };
}
