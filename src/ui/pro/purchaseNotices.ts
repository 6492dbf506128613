import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';

import type { PurchaseResult, RestoreResult } from '../../services/PurchaseService';
import type { NoticeProps } from '../components/Notice';

export const UNLOCKED_MESSAGE = 'Pro is unlocked. Thank you!';

export const PURCHASE_NOTICES = {
  success: null,
  owned: null,
  cancelled: null,
  pending: {
    icon: Hourglass,
    title: 'Purchase pending',
    message: 'Pro unlocks as soon as it’s approved.',
    isError: false,
  },
  refused: {
    icon: CircleAlert,
    title: 'Purchase refused',
    message: 'Check your payment method and try again.',
    isError: true,
  },
  unavailable: {
    icon: CloudOff,
    title: 'Store unavailable, try later',
    message: 'Check your connection and your store account.',
    isError: true,
  },
  notOwned: {
    icon: Info,
    title: 'Nothing to restore',
    message: 'This store account hasn’t bought Pro.',
    isError: false,
  },
} satisfies Record<PurchaseResult | RestoreResult, NoticeProps | null>;
