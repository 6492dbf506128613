import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useTheme } from '../theme/theme';
import { FadeInView } from './FadeInView';
import { Text } from './Text';

/** Most loads end within this time and so show no indicator. */
const DELAY_MS = 300;
const CONTAINER_STYLE = { flexGrow: 1, justifyContent: 'center' } as const;

interface LoadingIndicatorProps {
  label: string;
  /** Displayed above the spinner. */
  illustration?: ReactNode;
}

export function LoadingIndicator({ label, illustration }: LoadingIndicatorProps) {
  const { colors } = useTheme();
  return (
    <FadeInView delayMs={DELAY_MS} style={CONTAINER_STYLE}>
      <View accessible role="progressbar" aria-label={label} className="items-center gap-3 px-6 py-16">
        {illustration && <View className="mb-5">{illustration}</View>}
        <ActivityIndicator aria-hidden color={colors.accent} />
        <Text variant="label" weight="medium" tone="textMuted" className="text-center">
          {label}…
        </Text>
      </View>
    </FadeInView>
  );
}
