import { useEffect, useEffectEvent } from 'react';

import type { SyncEvents } from '../engine/syncEvents';
import { useSyncEngine } from './runtimeContext';

/** Calls the latest `listener` for each event, of any home, while the component is mounted. */
export function useSyncEvent<Name extends keyof SyncEvents>(
  name: Name,
  listener: (event: SyncEvents[Name]) => void,
): void {
  const emitter = useSyncEngine().events[name];
  const handleEvent = useEffectEvent(listener);
  useEffect(() => emitter.subscribe(event => handleEvent(event)), [emitter]);
}
