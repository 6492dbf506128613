import { View } from 'react-native';

import { getTextColor } from '../../domain/colors';
import { ActivityGlyph } from '../components/ActivityGlyph';
import { Card } from '../components/Card';
import { Section } from '../components/Section';
import { ACTIVITY_ICONS } from '../theme/activityIcons';
import { getFillStyle } from '../theme/fillStyle';
import { useTheme } from '../theme/theme';
import { OptionCell, OptionGrid } from './OptionGrid';

interface IconFieldProps {
  icon: string | null;
  color: string;
  onChange(icon: string | null): void;
}

export function IconField({ icon, color, onChange }: IconFieldProps) {
  const { colors } = useTheme();
  return (
    <Section title="Icon" footer={icon === null ? undefined : 'Tap the chosen icon again to use none.'}>
      <Card>
        <OptionGrid label="Icon">
          {[...ACTIVITY_ICONS].map(([key, { label }]) => {
            const isSelected = key === icon;
            return (
              <OptionCell
                key={key}
                label={label}
                isSelected={isSelected}
                onPress={() => onChange(isSelected ? null : key)}
              >
                <View
                  className="h-10 w-10 items-center justify-center rounded-full"
                  style={isSelected && getFillStyle(color, colors)}
                >
                  <ActivityGlyph
                    icon={key}
                    size={20}
                    color={isSelected ? getTextColor(color) : colors.textMuted}
                  />
                </View>
              </OptionCell>
            );
          })}
        </OptionGrid>
      </Card>
    </Section>
  );
}
