import Check from 'lucide-react-native/icons/check';
import Pipette from 'lucide-react-native/icons/pipette';
import { useState } from 'react';
import { View } from 'react-native';
import ColorPicker, { HueSlider, Panel1 } from 'reanimated-color-picker';

import { ACTIVITY_COLORS } from '../../domain/activities';
import { getTextColor } from '../../domain/colors';
import { Card, Divider } from '../components/Card';
import { FieldError } from '../components/FieldError';
import { Row } from '../components/Row';
import { Section } from '../components/Section';
import { Text } from '../components/Text';
import { TextField } from '../components/TextField';
import { OptionCell, OptionGrid } from './OptionGrid';

const PANEL_STYLE = { height: 140, borderRadius: 12 };
const SLIDER_STYLE = { marginTop: 14, borderRadius: 14 };

interface ColorFieldProps {
  /** The text of the field, which may be incomplete or invalid. */
  text: string;
  /** The last valid color. */
  color: string;
  error: string | undefined;
  onChange(text: string): void;
}

function CustomColorPicker({ text, color, onChange }: ColorFieldProps) {
  return (
    <View className="gap-3 px-4 pb-4">
      <ColorPicker
        value={color}
        sliderThickness={28}
        thumbSize={28}
        boundedThumb
        colorAnnouncementFormat="hex"
        onCompleteJS={({ hex }) => onChange(hex.slice(0, 7).toUpperCase())}
      >
        <Panel1 style={PANEL_STYLE} />
        <HueSlider style={SLIDER_STYLE} />
      </ColorPicker>
      <View className="flex-row items-center gap-3 rounded-control bg-surface-muted px-3">
        <Text tone="textMuted">Hex</Text>
        <TextField
          label="Hex color"
          value={text}
          autoCapitalize="characters"
          autoCorrect={false}
          className="flex-1"
          onChangeText={onChange}
        />
      </View>
    </View>
  );
}

export function ColorField(props: ColorFieldProps) {
  const { color, error, onChange } = props;
  const [isCustomOpen, setIsCustomOpen] = useState(false);
  return (
    <Section title="Color">
      <Card>
        <OptionGrid label="Color">
          {Object.entries(ACTIVITY_COLORS).map(([name, preset]) => (
            <OptionCell
              key={name}
              label={name}
              isSelected={preset === color}
              onPress={() => onChange(preset)}
            >
              <View
                className="rounded-full border-2 p-0.5"
                style={{ borderColor: preset === color ? preset : 'transparent' }}
              >
                <View
                  className="h-9 w-9 items-center justify-center rounded-full"
                  style={{ backgroundColor: preset }}
                >
                  {preset === color && <Check size={18} color={getTextColor(preset)} />}
                </View>
              </View>
            </OptionCell>
          ))}
        </OptionGrid>
        <Divider />
        <Row
          icon={Pipette}
          label="Custom color"
          value={color}
          onPress={() => setIsCustomOpen(!isCustomOpen)}
        />
        {(isCustomOpen || error !== undefined) && <CustomColorPicker {...props} />}
      </Card>
      <FieldError message={error} />
    </Section>
  );
}
