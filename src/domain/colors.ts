const MIN_TEXT_CONTRAST = 4.5;
const DARK_TEXT = '#17151C';
const LIGHT_TEXT = '#FFFFFF';

function toChannels(color: string): [number, number, number] {
  return [parseInt(color.slice(1, 3), 16), parseInt(color.slice(3, 5), 16), parseInt(color.slice(5, 7), 16)];
}

function toHexByte(value: number): string {
  return Math.round(value).toString(16).padStart(2, '0').toUpperCase();
}

function toLinearChannel(channel: number): number {
  const value = channel / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

/** Every block compares its fill with the same few colors. */
const luminanceByColor = new Map<string, number>();

function getLuminance(color: string): number {
  let luminance = luminanceByColor.get(color);
  if (luminance === undefined) {
    const [red, green, blue] = toChannels(color);
    luminance =
      0.2126 * toLinearChannel(red) + 0.7152 * toLinearChannel(green) + 0.0722 * toLinearChannel(blue);
    luminanceByColor.set(color, luminance);
  }
  return luminance;
}

/** Returns the WCAG contrast ratio, 1 to 21, of two `#RRGGBB` colors. */
export function getContrastRatio(first: string, second: string): number {
  const ratio = (getLuminance(first) + 0.05) / (getLuminance(second) + 0.05);
  return ratio >= 1 ? ratio : 1 / ratio;
}

/** Returns a text color with a contrast of at least 4.5:1 on `fill`. Pure black covers the midtones. */
export function getTextColor(fill: string): string {
  if (getContrastRatio(fill, DARK_TEXT) >= MIN_TEXT_CONTRAST) {
    return DARK_TEXT;
  }
  return getContrastRatio(fill, LIGHT_TEXT) >= MIN_TEXT_CONTRAST ? LIGHT_TEXT : '#000000';
}

/** Interpolates from `base` (`amount` 0) to `overlay` (`amount` 1). */
export function mixColors(base: string, overlay: string, amount: number): string {
  const overlayChannels = toChannels(overlay);
  const channels = toChannels(base).map(
    (channel, index) => channel + (overlayChannels[index]! - channel) * amount,
  );
  return `#${channels.map(toHexByte).join('')}`;
}

/** Accepts three or six hex digits in any case, with or without `#`. Returns `#RRGGBB`, or null. */
export function parseColor(text: string): string | null {
  const digits = /^#?([0-9a-f]{3}|[0-9a-f]{6})$/i.exec(text.normalize('NFKC').trim())?.[1];
  if (digits === undefined) {
    return null;
  }
  return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`.toUpperCase();
}
