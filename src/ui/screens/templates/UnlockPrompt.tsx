import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { ProIllustration } from '../../pro/ProIllustration';
import { useRequirePro } from '../../pro/useRequirePro';

export function UnlockPrompt({ hasTemplates }: { hasTemplates: boolean }) {
  const requirePro = useRequirePro();
  return (
    <Card className="gap-4 p-4">
      {!hasTemplates && <ProIllustration />}
      <View className="gap-1">
        <Text variant="heading" role="heading">
          Templates are part of Pro
        </Text>
        <Text variant="label" weight="medium" tone="textMuted">
          {hasTemplates
            ? 'Your templates are still here. Unlock Pro to apply and edit them.'
            : 'Save a good day or week, then put it on any dates you like in one step.'}
        </Text>
      </View>
      <Button label="Unlock Pro" onPress={requirePro} />
    </Card>
  );
}
