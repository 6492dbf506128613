/** @jsxImportSource react */
// The grids compute every position, so they need no classes. The pragma above, here and in the grids' files,
// bypasses nativewind's per-element wrapper. It also makes `className` ineffective and style functions work.
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { groupBy } from '../../../../domain/collections';
import type { Frame, Shape, Size } from './shapes';

const PRESSED_STYLE = { backgroundColor: 'rgba(128, 128, 128, 0.22)' };

/** The drawing beneath a grid's touch targets, which carry the accessibility labels. */
export function Canvas({ size, children }: { size: Size; children: ReactNode }) {
  return (
    <View aria-hidden pointerEvents="none" style={StyleSheet.absoluteFill}>
      <Svg width={size.width} height={size.height}>
        {children}
      </Svg>
    </View>
  );
}

/** Draws all shapes of one paint as a single path, so the node count does not grow with the plan count. */
export function ShapeLayer({ shapes, testID }: { shapes: readonly Shape[]; testID?: string }) {
  return [...groupBy(shapes, (shape) => shape.paint)].map(([paint, group], index) => (
    <Path
      key={index}
      testID={testID}
      d={group.map((shape) => shape.path).join('')}
      fill={paint.fill}
      stroke={paint.outline}
    />
  ));
}

interface TouchTargetProps {
  frame: Frame;
  label: string;
  hint?: string;
  onPress(): void;
  children: ReactNode;
}

/** A transparent button over `frame` of the canvas. */
export function TouchTarget({ frame, label, hint, onPress, children }: TouchTargetProps) {
  return (
    <Pressable
      // Pressable forwards this to its inner View, which the pragma does not cover.
      cssInterop={false}
      role="button"
      aria-label={label}
      accessibilityHint={hint}
      style={({ pressed }) => [styles.target, frame, pressed && PRESSED_STYLE]}
      onPress={onPress}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { position: 'absolute', alignItems: 'center', justifyContent: 'space-between', borderRadius: 10 },
});
