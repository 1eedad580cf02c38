import { useShallow } from 'zustand/react/shallow';

import type { BlockedGroup } from '../local/dependencies';
import type { LocalHome } from '../local/localHome';
import type { OutboxEntry } from '../local/records';
import { useLocalData } from './useLocalData';

function useListOverHomes<Value>(list: (home: LocalHome) => readonly Value[]): readonly Value[] {
  return useLocalData(useShallow(data => data?.listHomes().flatMap(list) ?? []));
}

export function usePendingEntries(): readonly OutboxEntry[] {
  return useListOverHomes(home => home.edits.outbox.listPendingEntries());
}

/** Each refused mutation of any home, with the mutations that are held because of it. */
export function useSyncFailures(): readonly BlockedGroup[] {
  return useListOverHomes(home => home.edits.outbox.listFailures());
}

export function useDeviceOnlyRowCount(): number {
  return useListOverHomes(home =>
    [...home.edits.deviceOnlyRows.values()].filter(row => !row.fields.deletedAt),
  ).length;
}
