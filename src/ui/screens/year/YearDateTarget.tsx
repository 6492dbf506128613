/** @jsxImportSource react */
import { useRef, useState } from 'react';
import { Pressable, StyleSheet, View, type GestureResponderEvent } from 'react-native';

import type { DateString } from '../../../domain/dates';
import { useTheme } from '../../theme/theme';
import { findYearCell, type YearCell, type YearLayout } from './yearLayout';

/**
 * One touch target for all dates, resolved by coordinate. Screen readers skip it and reach a date
 * through its month's heading, which opens the Month view.
 */
export function YearDateTarget({ layout, onPress }: { layout: YearLayout; onPress(date: DateString): void }) {
  const { colors } = useTheme();
  const [pressedCell, setPressedCell] = useState<YearCell | null>(null);
  // On a quick tap, `onPress` runs before the state of `onPressIn` has rendered.
  const touchedDate = useRef<DateString | undefined>(undefined);

  function handlePressIn({ nativeEvent }: GestureResponderEvent) {
    const cell = findYearCell(layout, nativeEvent.locationX, nativeEvent.locationY);
    touchedDate.current = cell?.date;
    setPressedCell(cell);
  }

  return (
    <Pressable
      testID="year-dates"
      accessible={false}
      importantForAccessibility="no"
      tabIndex={-1}
      style={StyleSheet.absoluteFill}
      onPressIn={handlePressIn}
      onPressOut={() => setPressedCell(null)}
      onPress={() => touchedDate.current && onPress(touchedDate.current)}
    >
      {pressedCell && (
        <View pointerEvents="none" style={[styles.ring, pressedCell.frame, { borderColor: colors.accent }]} />
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({ ring: { position: 'absolute', borderWidth: 2, borderRadius: 5 } });
