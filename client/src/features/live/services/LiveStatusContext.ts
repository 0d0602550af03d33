import { createContext } from 'react';

import type { LiveStatus } from './liveUpdates';

export const LiveStatusContext = createContext<LiveStatus>('connecting');
