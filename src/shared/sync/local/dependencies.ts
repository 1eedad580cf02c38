import type { OutboxEntry, StampedChange } from './records';

/** A mutation that cannot be applied yet, and the later ones that need the rows it creates. */
export interface BlockedGroup {
  cause: OutboxEntry;
  dependants: OutboxEntry[];
}

export interface OutboxPartition {
  sendableEntries: OutboxEntry[];
  blockedGroups: BlockedGroup[];
}

/** The row's own id, and every field value that could be the id of another row. */
function listPossibleIds(change: StampedChange): unknown[] {
  return [change.id, ...Object.values(change.fields).flat()];
}

/** Splits ordered `entries` into those that can be sent and those behind a blocked one. */
export function partitionOutbox(
  entries: readonly OutboxEntry[],
  isBlocked: (entry: OutboxEntry) => boolean,
): OutboxPartition {
  const sendableEntries: OutboxEntry[] = [];
  const blockedGroups: BlockedGroup[] = [];
  const groupsByCreatedId = new Map<unknown, BlockedGroup>();

  function findBlockingGroup(entry: OutboxEntry): BlockedGroup | undefined {
    const ids = groupsByCreatedId.size > 0 ? entry.changes.flatMap(listPossibleIds) : [];
    return groupsByCreatedId.get(ids.find(id => groupsByCreatedId.has(id)));
  }

  for (const entry of entries) {
    let group = findBlockingGroup(entry);
    if (group) {
      group.dependants.push(entry);
    } else if (isBlocked(entry)) {
      group = { cause: entry, dependants: [] };
      blockedGroups.push(group);
    } else {
      sendableEntries.push(entry);
      continue;
    }
    for (const change of entry.changes) {
      if (change.operation === 'create') {
        groupsByCreatedId.set(change.id, group);
      }
    }
  }
  return { sendableEntries, blockedGroups };
}
