import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface SectionProps {
  title: string;
  footer?: string;
  children: ReactNode;
}

export function Section({ title, footer, children }: SectionProps) {
  return (
    <View className="gap-2">
      <Text variant="label" tone="textMuted" role="heading" className="px-4">
        {title}
      </Text>
      {children}
      {footer !== undefined && (
        <Text variant="caption" tone="textMuted" className="px-4">
          {footer}
        </Text>
      )}
    </View>
  );
}
