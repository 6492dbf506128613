/** @jsxImportSource react */
// The pragma skips nativewind's per-element wrapper; a grid renders these once per block.
import { Text, type TextStyle } from 'react-native';

import { getActivityGlyph } from '../theme/activityIcons';
import { getGlyphStyle } from '../theme/iconFont';

interface GlyphProps {
  color: string;
  size: number;
  style?: TextStyle;
}

export function Glyph({ glyph, color, size, style }: GlyphProps & { glyph: string }) {
  return (
    <Text aria-hidden allowFontScaling={false} style={[getGlyphStyle(color, size), style]}>
      {glyph}
    </Text>
  );
}

/** Renders nothing if `icon` has no glyph. */
export function ActivityGlyph({ icon, ...props }: GlyphProps & { icon: string | null }) {
  const glyph = getActivityGlyph(icon);
  return glyph === undefined ? null : <Glyph {...props} glyph={glyph} />;
}
