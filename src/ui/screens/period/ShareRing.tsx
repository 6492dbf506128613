import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ActivityTotal } from '../../../domain/totals';
import { useTheme } from '../../theme/theme';
import { Canvas, ShapeLayer } from './canvas/Canvas';
import { createPaintLookup } from './canvas/shapes';

const SIZE = { width: 172, height: 172 };
const CENTER = SIZE.width / 2;
/** Leaves room for an outline. */
const OUTER_RADIUS = CENTER - 1;
const INNER_RADIUS = 62;
/** As a fraction of the circle. It also keeps a single activity's arc from ending where it starts. */
const SEGMENT_GAP = 0.004;

/** `fraction` is 0 to 1, clockwise from the top. */
function formatPoint(radius: number, fraction: number): string {
  const angle = 2 * Math.PI * fraction;
  return `${CENTER + radius * Math.sin(angle)} ${CENTER - radius * Math.cos(angle)}`;
}

function formatSegmentPath(startFraction: number, share: number): string {
  const inset = Math.min(SEGMENT_GAP, share / 2) / 2;
  const start = startFraction + inset;
  const end = startFraction + share - inset;
  const largeArcFlag = end - start > 0.5 ? 1 : 0;
  return (
    `M${formatPoint(OUTER_RADIUS, start)}` +
    `A${OUTER_RADIUS} ${OUTER_RADIUS} 0 ${largeArcFlag} 1 ${formatPoint(OUTER_RADIUS, end)}` +
    `L${formatPoint(INNER_RADIUS, end)}` +
    `A${INNER_RADIUS} ${INNER_RADIUS} 0 ${largeArcFlag} 0 ${formatPoint(INNER_RADIUS, start)}z`
  );
}

interface ShareRingProps {
  /** Drawn clockwise from the top. */
  totals: readonly ActivityTotal[];
  totalMin: number;
  highlightedActivityId: string | null;
  /** Centered inside the ring. */
  children: ReactNode;
}

/** A donut chart with one segment per activity. */
export function ShareRing({ totals, totalMin, highlightedActivityId, children }: ShareRingProps) {
  const getPaint = createPaintLookup(useTheme().colors, highlightedActivityId);
  let elapsedMin = 0;
  const segments = totals.map(({ activity, durationMin }) => {
    const path = formatSegmentPath(elapsedMin / totalMin, durationMin / totalMin);
    elapsedMin += durationMin;
    return { paint: getPaint(activity), path };
  });
  return (
    <View className="items-center justify-center self-center px-8" style={SIZE}>
      <Canvas size={SIZE}>
        <ShapeLayer shapes={segments} />
      </Canvas>
      {children}
    </View>
  );
}
