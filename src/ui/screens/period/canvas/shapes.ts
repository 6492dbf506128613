import { getTextColor, mixColors } from '../../../../domain/colors';
import type { Activity } from '../../../../domain/records';
import type { ThemeColors } from '../../../../domain/themes';
import { getOutlineColor } from '../../../theme/outlineColor';

const DIMMED_COLOR_AMOUNT = 0.22;
const DIMMED_TEXT_AMOUNT = 0.7;

export interface Size {
  width: number;
  height: number;
}

/** In points, relative to the top left corner of the grid. */
export interface Frame extends Size {
  left: number;
  top: number;
}

export interface Paint {
  fill: string;
  outline?: string;
  textColor: string;
}

export interface Shape {
  paint: Paint;
  /** SVG path data. */
  path: string;
}

export function insetFrame({ left, top, width, height }: Frame, inset: number): Frame {
  return { left: left + inset, top: top + inset, width: width - 2 * inset, height: height - 2 * inset };
}

export function formatRectPath({ left, top, width, height }: Frame): string {
  return `M${left} ${top}h${width}v${height}h${-width}z`;
}

/** The radius is reduced to half of the shorter side if it exceeds that. */
export function formatRoundedRectPath({ left, top, width, height }: Frame, maxRadius: number): string {
  const shorterSide = width < height ? width : height;
  const radius = shorterSide < 2 * maxRadius ? shorterSide / 2 : maxRadius;
  const innerWidth = width - 2 * radius;
  const innerHeight = height - 2 * radius;
  const arc = `a${radius} ${radius} 0 0 1 `;
  return (
    `M${left + radius} ${top}h${innerWidth}${arc}${radius} ${radius}v${innerHeight}${arc}${-radius} ${radius}` +
    `h${-innerWidth}${arc}${-radius} ${-radius}v${-innerHeight}${arc}${radius} ${-radius}z`
  );
}

export function createPaint(fill: string, colors: ThemeColors): Paint {
  return { fill, outline: getOutlineColor(fill, colors), textColor: getTextColor(fill) };
}

function createDimmedPaint(color: string, colors: ThemeColors): Paint {
  const fill = mixColors(colors.surfaceMuted, color, DIMMED_COLOR_AMOUNT);
  return {
    fill,
    outline: getOutlineColor(color, colors) && colors.border,
    // A dimmed black or white is too close to `textMuted` for a contrast of 4.5:1.
    textColor: mixColors(colors.textMuted, colors.text, DIMMED_TEXT_AMOUNT),
  };
}

/**
 * Returns the function that gives an activity's paint, dimmed if another activity is highlighted.
 * It returns the same object for the same activity, because `ShapeLayer` groups by identity.
 */
export function createPaintLookup(
  colors: ThemeColors,
  highlightedActivityId: string | null,
): (activity: Activity) => Paint {
  const paintById = new Map<string, Paint>();
  return ({ id, color }) => {
    let paint = paintById.get(id);
    if (!paint) {
      const isDimmed = highlightedActivityId !== null && id !== highlightedActivityId;
      paint = isDimmed ? createDimmedPaint(color, colors) : createPaint(color, colors);
      paintById.set(id, paint);
    }
    return paint;
  };
}
