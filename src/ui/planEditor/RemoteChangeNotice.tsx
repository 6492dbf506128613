import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Card } from '../components/Card';
import { Row } from '../components/Row';

const NOTICES = {
  changed: {
    label: 'Changed on another device',
    detail: 'You’re seeing the latest version, with your own edits kept.',
  },
  deleted: {
    label: 'Deleted on another device',
    detail: 'Save to add it again as a new plan, or cancel to leave it deleted.',
  },
} as const;

export function RemoteChangeNotice({ change }: { change: keyof typeof NOTICES }) {
  const { label, detail } = NOTICES[change];
  useEffect(() => AccessibilityInfo.announceForAccessibility(label), [label]);
  return (
    <Card>
      <Row
        icon={CloudAlert}
        label={label}
        detail={detail}
        tone={change === 'deleted' ? 'danger' : 'accent'}
      />
    </Card>
  );
}
