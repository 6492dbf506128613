import { getTimeZone } from 'react-native-localize';

import type { Clock } from '../services/Clock';

export const nativeClock: Clock = { getNowMs: Date.now, getTimeZone };
