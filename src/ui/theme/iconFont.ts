// Icons that appear once per block are characters of a font, since an SVG icon costs about five native views.
// assets/fonts/lucide.ttf is the font of the lucide-static package, reduced to the glyphs in use with
// `pyftsubset --drop-tables+=GSUB --name-IDs='*' --unicodes=<code points>`.
import type { TextStyle } from 'react-native';

const ICON_FONT_FAMILY = 'lucide';

export const REPEAT_GLYPH = '\uE146';
export const WARNING_GLYPH = '\uE193';

/** A glyph fills a square of `size` points. */
export function getGlyphStyle(color: string, size: number): TextStyle {
  return { fontFamily: ICON_FONT_FAMILY, color, fontSize: size, lineHeight: size, includeFontPadding: false };
}
