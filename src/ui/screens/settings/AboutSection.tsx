import EyeOff from 'lucide-react-native/icons/eye-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { View } from 'react-native';

import { version } from '../../../../package.json';
import { AppLogo } from '../../components/AppLogo';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useApp } from '../../hooks/useApp';

export function AboutSection() {
  const cloudName = useApp().services.syncStore.displayName;
  return (
    <Section
      title="About and privacy"
      footer={'Set in Inter (SIL Open Font License).\nIcons by Lucide (ISC License).'}
    >
      <Card hasDividers>
        <View className="flex-row items-center gap-3 px-4 py-3">
          <AppLogo size={44} />
          <View className="flex-1">
            <Text weight="semibold">Color Blocks</Text>
            <Text variant="caption" tone="textMuted">{`Version ${version}`}</Text>
          </View>
        </View>
        <Row icon={EyeOff} label="We collect no data" detail="No account, ads, analytics or server." />
        <Row
          icon={ShieldCheck}
          label="Your plans stay yours"
          detail={`They’re on this device and in its system backup. With sync on, they’re also in your own ${cloudName}, where we can’t see them.`}
        />
      </Card>
    </Section>
  );
}
