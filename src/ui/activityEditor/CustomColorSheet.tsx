import { useState } from 'react';
import { View } from 'react-native';
import ColorPicker, { HueSlider, Panel1 } from 'reanimated-color-picker';

import type { ActivityInput } from '../../actions/activityActions';
import { parseColor } from '../../domain/colors';
import { ActivitySwatch } from '../components/ActivitySwatch';
import { Card } from '../components/Card';
import { FieldError } from '../components/FieldError';
import { Sheet, useSheet } from '../components/Sheet';
import { SheetHeader } from '../components/SheetHeader';
import { COMPACT_TEXT_SCALE, Text } from '../components/Text';
import { TextField } from '../components/TextField';
import { ACTIVITY_MESSAGES } from './activityMessages';

const TITLE = 'Custom color';
const PANEL_STYLE = { height: 200, borderRadius: 12 };
const SLIDER_STYLE = { marginTop: 16, borderRadius: 22 };

interface CustomColorSheetProps {
  /** Supplies the initial color, and the name and icon of the preview. */
  activity: ActivityInput;
  onPick(color: string): void;
  onClose(): void;
}

export function CustomColorSheet({ activity, onPick, onClose }: CustomColorSheetProps) {
  const sheet = useSheet(onClose);
  const [text, setText] = useState(activity.color);
  const [lastValidColor, setLastValidColor] = useState(activity.color);
  const [hasError, setHasError] = useState(false);

  function changeText(nextText: string) {
    setText(nextText);
    setLastValidColor(parseColor(nextText) ?? lastValidColor);
    setHasError(false);
  }

  async function confirmColor() {
    const color = parseColor(text);
    if (color === null) {
      setHasError(true);
      sheet.scrollRef.current?.scrollTo({ y: 0 });
      return;
    }
    onPick(color);
    await sheet.close();
  }

  return (
    <Sheet
      sheet={sheet}
      label={TITLE}
      size="auto"
      isDirty={text !== activity.color}
      header={
        <SheetHeader title={TITLE} confirmLabel="Done" onCancel={sheet.close} onConfirm={confirmColor} />
      }
    >
      <Card className="flex-row items-center gap-3 px-4 py-3">
        <ActivitySwatch activity={{ ...activity, color: lastValidColor }} size={48} />
        <View className="flex-1 flex-row items-center gap-3 rounded-control bg-surface-muted px-3">
          <Text tone="textMuted" maxFontSizeMultiplier={COMPACT_TEXT_SCALE}>
            Hex
          </Text>
          <TextField
            label="Hex color"
            value={text}
            autoCapitalize="characters"
            autoCorrect={false}
            returnKeyType="done"
            selectTextOnFocus
            className="flex-1"
            onChangeText={changeText}
          />
        </View>
      </Card>
      <FieldError message={hasError ? ACTIVITY_MESSAGES.colorInvalid : null} />
      <Card className="p-4">
        <ColorPicker
          value={lastValidColor}
          sliderThickness={44}
          thumbSize={36}
          boundedThumb
          colorAnnouncementFormat="hex"
          onCompleteJS={({ hex }) => changeText(hex.slice(0, 7).toUpperCase())}
        >
          <Panel1 style={PANEL_STYLE} />
          <HueSlider style={SLIDER_STYLE} thumbSize={44} />
        </ColorPicker>
      </Card>
    </Sheet>
  );
}
