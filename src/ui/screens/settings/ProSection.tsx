import BadgeCheck from 'lucide-react-native/icons/badge-check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { useStore } from 'zustand';

import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { TaskRow } from '../../components/TaskRow';
import { useApp, useSetting } from '../../hooks/useApp';
import { useSingleFlight } from '../../hooks/useSingleFlight';
import { useToast } from '../../overlays/useToast';
import { PURCHASE_NOTICES } from '../../pro/purchaseNotices';
import { useRequirePro } from '../../pro/useRequirePro';

export function ProSection() {
  const { purchaseMonitor } = useApp().tasks;
  const toast = useToast();
  const requirePro = useRequirePro();
  const isUnlocked = useSetting('proUnlocked');
  const isPending = useStore(purchaseMonitor.status, (status) => status.isPending);
  const [isRestoring, setIsRestoring] = useState(false);

  const restorePro = useSingleFlight(async () => {
    setIsRestoring(true);
    const result = await purchaseMonitor.restorePro();
    setIsRestoring(false);
    const notice = PURCHASE_NOTICES[result];
    if (result === 'owned') {
      toast.show('Pro is restored');
    } else if (notice?.isError) {
      toast.showError(notice.title);
    } else if (notice) {
      toast.show(notice.title);
    }
  });

  return (
    <Section title="Pro">
      <Card hasDividers>
        {isUnlocked ? (
          <Row icon={BadgeCheck} label="Pro is unlocked" detail="Thank you for your support" />
        ) : (
          <Row
            icon={Sparkles}
            label="Buy Pro"
            detail={isPending ? PURCHASE_NOTICES.pending.title : 'Repeats and templates'}
            tone="accent"
            onPress={requirePro}
          />
        )}
        <TaskRow icon={RotateCcw} label="Restore purchases" isRunning={isRestoring} onPress={restorePro} />
      </Card>
    </Section>
  );
}
