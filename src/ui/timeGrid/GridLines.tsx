/** @jsxImportSource react */
// The pragma skips nativewind's per-element wrapper; this file renders many elements and uses no class.
import { memo } from 'react';
import { View } from 'react-native';

import { splitIntoChunks } from '../../domain/collections';
import { mixColors } from '../../domain/colors';
import { useTheme } from '../theme/theme';
import { listLineMinutes, toY, type BlockFrame, type GridScale } from './geometry';

interface GridLinesProps {
  scale: GridScale;
  frames: readonly BlockFrame[];
  snapMin: number;
}

/** One line per snap step. Each view draws two lines, with its top and bottom borders. */
export const GridLines = memo(function GridLineViews({ scale, frames, snapMin }: GridLinesProps) {
  const { colors } = useTheme();
  const stepColor = mixColors(colors.background, colors.border, 0.4);
  const getLineColor = (minute: number) => (minute % 60 === 0 ? colors.border : stepColor);

  return splitIntoChunks(listLineMinutes(scale.hours, snapMin, frames), 2).map((pair) => {
    const topMin = pair[0]!;
    const bottomMin = pair.at(-1)!;
    const style = {
      position: 'absolute',
      left: 0,
      right: 0,
      top: toY(scale, topMin) - 0.5,
      height: toY(scale, bottomMin) - toY(scale, topMin) + 1,
      borderTopWidth: 1,
      borderTopColor: getLineColor(topMin),
      borderBottomWidth: pair.length - 1,
      borderBottomColor: getLineColor(bottomMin),
    } as const;
    return <View key={topMin} style={style} />;
  });
});
