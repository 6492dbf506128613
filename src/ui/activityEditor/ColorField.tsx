import Check from 'lucide-react-native/icons/check';
import Pipette from 'lucide-react-native/icons/pipette';
import { View } from 'react-native';

import { ACTIVITY_COLORS } from '../../domain/activities';
import { getTextColor } from '../../domain/colors';
import { Card } from '../components/Card';
import { Row } from '../components/Row';
import { Section } from '../components/Section';
import { getFillStyle } from '../theme/fillStyle';
import { useTheme } from '../theme/theme';
import { OptionCell, OptionGrid } from './OptionGrid';

const PRESETS = Object.entries<string>(ACTIVITY_COLORS).map(([label, color]) => ({ label, color }));

function ColorCircle({ color, isSelected }: { color: string; isSelected: boolean }) {
  const { colors } = useTheme();
  return (
    <View className="rounded-full border-2 p-0.5" style={{ borderColor: isSelected ? color : 'transparent' }}>
      <View className="h-9 w-9 items-center justify-center rounded-full" style={getFillStyle(color, colors)}>
        {isSelected && <Check size={18} color={getTextColor(color)} />}
      </View>
    </View>
  );
}

interface ColorFieldProps {
  color: string;
  onChange(color: string): void;
  onPressCustom(): void;
}

export function ColorField({ color, onChange, onPressCustom }: ColorFieldProps) {
  const isPreset = PRESETS.some((preset) => preset.color === color);
  const options = isPreset ? PRESETS : [...PRESETS, { label: 'Custom', color }];
  return (
    <Section title="Color">
      <Card hasDividers>
        <OptionGrid label="Color">
          {options.map((option) => (
            <OptionCell
              key={option.label}
              label={option.label}
              isSelected={option.color === color}
              onPress={() => onChange(option.color)}
            >
              <ColorCircle color={option.color} isSelected={option.color === color} />
            </OptionCell>
          ))}
        </OptionGrid>
        <Row icon={Pipette} label="Custom color" value={color} onPress={onPressCustom} />
      </Card>
    </Section>
  );
}
