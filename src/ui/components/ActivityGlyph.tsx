import { ACTIVITY_ICONS } from '../theme/activityIcons';

interface ActivityGlyphProps {
  icon: string | null;
  color: string;
  size: number;
}

/** Renders nothing for a null `icon`, or for a key that only a newer app version knows. */
export function ActivityGlyph({ icon, color, size }: ActivityGlyphProps) {
  const Glyph = ACTIVITY_ICONS.get(icon ?? '')?.Glyph;
  return Glyph ? <Glyph color={color} size={size} /> : null;
}
