import Svg, { Rect } from 'react-native-svg';

import { ACTIVITY_COLORS } from '../../domain/activities';
import { THEMES } from '../../domain/themes';

export function AppLogo({ size }: { size: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 44 44">
      <Rect
        x={0.5}
        y={0.5}
        width={43}
        height={43}
        rx={12}
        fill={THEMES.paper.light.text}
        stroke="#FFFFFF22"
      />
      <Rect x={9} y={9} width={20} height={6} rx={3} fill={ACTIVITY_COLORS.Coral} />
      <Rect x={9} y={17} width={26} height={10} rx={3.5} fill={ACTIVITY_COLORS.Blue} />
      <Rect x={9} y={29} width={14} height={6} rx={3} fill={ACTIVITY_COLORS.Sun} />
    </Svg>
  );
}
