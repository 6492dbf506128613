import { View } from 'react-native';

import { version } from '../../../../package.json';
import { AppLogo } from '../../components/AppLogo';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useApp } from '../../hooks/useApp';

export function AboutSection() {
  const { displayName } = useApp().services.syncStore;
  return (
    <Section title="About and privacy">
      <Card className="gap-3 p-4">
        <View className="flex-row items-center gap-3">
          <AppLogo size={44} />
          <View className="flex-1">
            <Text weight="semibold">Color Blocks</Text>
            <Text variant="caption" tone="textMuted">{`Version ${version}`}</Text>
          </View>
        </View>
        <Text variant="label" weight="medium" tone="textMuted">
          {`No account, ads or analytics. We collect no data and have no server. Your plans stay on this device and in its system backup. If you turn on sync, they also go to your own ${displayName}, where we can’t see them.`}
        </Text>
        <Text variant="caption" tone="textMuted">
          Set in Inter (SIL Open Font License). Icons by Lucide (ISC License).
        </Text>
      </Card>
    </Section>
  );
}
