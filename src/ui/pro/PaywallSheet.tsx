import Check from 'lucide-react-native/icons/check';
import { useEffect, useEffectEvent } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Button } from '../components/Button';
import { Icon } from '../components/Icon';
import { Notice } from '../components/Notice';
import { Sheet, useSheet } from '../components/Sheet';
import { Text } from '../components/Text';
import { useSetting } from '../hooks/useApp';
import { useLayout } from '../hooks/useLayout';
import { PRO_FEATURES } from './proFeatures';
import { ProIllustration } from './ProIllustration';
import { usePaywall, type Paywall } from './usePaywall';

/** In a shorter window the illustration would push the Buy button out of view. */
const MIN_ILLUSTRATED_HEIGHT = 740;

/** Omits `detail` with large text, which would push the Buy button out of view. */
function FeatureRow({ icon, label, detail }: (typeof PRO_FEATURES)[number]) {
  const { hasLargeText } = useLayout();
  return (
    <View className="flex-row items-center gap-3">
      <View className="h-11 w-11 items-center justify-center rounded-control bg-surface-muted">
        <Icon icon={icon} tone="accent" />
      </View>
      <View className="flex-1">
        <Text weight="bold">{label}</Text>
        {!hasLargeText && (
          <Text variant="label" weight="medium" tone="textMuted">
            {detail}
          </Text>
        )}
      </View>
    </View>
  );
}

function BuyButton({ paywall, isUnlocked }: { paywall: Paywall; isUnlocked: boolean }) {
  const { product, request, loadProduct, buyPro } = paywall;
  if (isUnlocked) {
    return <Button label="Pro unlocked" icon={Check} isDisabled onPress={buyPro} />;
  }
  if (request === 'load') {
    return <Button label="Getting price…" isBusy onPress={loadProduct} />;
  }
  if (!product) {
    return <Button label="Try again" isDisabled={request !== null} onPress={loadProduct} />;
  }
  return (
    <Button
      label={request === 'buy' ? 'Buying…' : `Buy Pro for ${product.displayPrice}`}
      isBusy={request === 'buy'}
      isDisabled={request === 'restore'}
      onPress={buyPro}
    />
  );
}

/** Closes itself when Pro unlocks, whether by a purchase, a restore or a late approval. */
export function PaywallSheet({ onClose }: { onClose(): void }) {
  const sheet = useSheet(onClose);
  const paywall = usePaywall();
  const { request, notice } = paywall;
  const isUnlocked = useSetting('proUnlocked');
  const { hasLargeText } = useLayout();
  const hasIllustration = useWindowDimensions().height >= MIN_ILLUSTRATED_HEIGHT && !hasLargeText;

  const closeSheet = useEffectEvent(sheet.close);
  useEffect(() => {
    if (isUnlocked) {
      closeSheet();
    }
  }, [isUnlocked]);

  return (
    <Sheet sheet={sheet} label="Color Blocks Pro" size="auto">
      <View className="gap-4 px-2 pb-2">
        {hasIllustration && <ProIllustration />}
        <View className="gap-1">
          <Text variant="title" role="heading">
            Plan it once with Pro
          </Text>
          <Text variant="label" weight="medium" tone="textMuted">
            One purchase. No subscription.
          </Text>
        </View>
        {PRO_FEATURES.map((feature) => (
          <FeatureRow key={feature.label} {...feature} />
        ))}
      </View>
      <View className="gap-2 px-2">
        {notice && <Notice {...notice} />}
        <BuyButton paywall={paywall} isUnlocked={isUnlocked} />
        <View className="flex-row flex-wrap justify-evenly">
          <Button
            label="Restore purchases"
            variant="link"
            size="pill"
            isBusy={request === 'restore'}
            isDisabled={request === 'load' || request === 'buy'}
            onPress={paywall.restorePro}
          />
          <Button label="Not now" variant="link" size="pill" onPress={sheet.close} />
        </View>
      </View>
    </Sheet>
  );
}
