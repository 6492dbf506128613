import { Pressable, View } from 'react-native';

import { APPEARANCES } from '../../../domain/settings';
import { THEME_NAMES, THEMES, type ThemeName } from '../../../domain/themes';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { COMPACT_TEXT_SCALE, Text } from '../../components/Text';
import { useApp, useSetting } from '../../hooks/useApp';
import { useTheme } from '../../theme/theme';

function capitalize(word: string): string {
  return word.charAt(0).toUpperCase() + word.slice(1);
}

const APPEARANCE_OPTIONS = APPEARANCES.map((value) => ({ value, label: capitalize(value) }));

interface ThemeOptionProps {
  themeName: ThemeName;
  isSelected: boolean;
  onPress(): void;
}

function ThemeOption({ themeName, isSelected, onPress }: ThemeOptionProps) {
  const { background, border, accent } = THEMES[themeName][useTheme().colorScheme];
  return (
    <Pressable
      role="radio"
      aria-label={capitalize(themeName)}
      aria-checked={isSelected}
      className="flex-1 gap-1 active:opacity-60"
      onPress={onPress}
    >
      <View
        className="gap-1 rounded-2xl border-2 p-2"
        style={{ backgroundColor: background, borderColor: isSelected ? accent : border }}
      >
        <View className="h-3.5 w-1/2 rounded" style={{ backgroundColor: accent }} />
        <View className="h-3.5 rounded" style={{ backgroundColor: border }} />
        <View className="h-3.5 w-3/4 rounded" style={{ backgroundColor: border }} />
      </View>
      <Text
        variant="caption"
        weight="semibold"
        tone={isSelected ? 'text' : 'textMuted'}
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_TEXT_SCALE}
        className="text-center"
      >
        {capitalize(themeName)}
      </Text>
    </Pressable>
  );
}

export function AppearanceSection() {
  const { settings } = useApp().stores;
  const selectedTheme = useSetting('theme');
  return (
    <Section title="Look">
      <Card className="gap-2 px-3 pb-2 pt-3">
        <View role="radiogroup" aria-label="Theme" className="flex-row gap-2">
          {THEME_NAMES.map((theme) => (
            <ThemeOption
              key={theme}
              themeName={theme}
              isSelected={theme === selectedTheme}
              onPress={() => settings.setState({ theme })}
            />
          ))}
        </View>
        <SegmentedControl
          label="Appearance"
          options={APPEARANCE_OPTIONS}
          value={useSetting('appearance')}
          onChange={(appearance) => settings.setState({ appearance })}
        />
      </Card>
    </Section>
  );
}
