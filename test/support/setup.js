import fc from 'fast-check';

import { runCleanups } from './cleanup';

fc.configureGlobal({ seed: 20270309 });

afterEach(runCleanups);
