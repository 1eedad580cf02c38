import type { Capabilities, EntityName } from '@/shared/domain/entities';

import type { LocalHome } from '../local/localHome';

export const PLAN_LIMIT_STATUS = 402;

const UPLOAD_CAPABILITIES: Partial<Record<EntityName, keyof Capabilities>> = {
  recordEntry: 'canStoreRecords',
  inspirationPin: 'canBackUpPhotos',
};

/** Moves the device-only rows that `capabilities` now allow on the server to the outbox. */
export async function queueAllowedDeviceOnlyRows(
  home: LocalHome,
  capabilities: Capabilities,
  now: number,
): Promise<void> {
  const rows = [...home.edits.deviceOnlyRows.values()].filter(({ entity }) => {
    const capability = UPLOAD_CAPABILITIES[entity];
    return capability !== undefined && capabilities[capability] === true;
  });
  if (rows.length > 0) {
    await home.edits.queueDeviceOnlyRows(rows, now);
  }
}

export function hasGainedCapability(previous: Capabilities, current: Capabilities): boolean {
  const names = Object.keys(current) as (keyof Capabilities)[];
  return names.some(name => current[name] === true && previous[name] === false);
}

export async function requeuePlanRefusals(home: LocalHome): Promise<void> {
  for (const { cause } of home.edits.outbox.listFailures()) {
    if (cause.refusal?.status === PLAN_LIMIT_STATUS) {
      await home.edits.setRefusal(cause, undefined);
    }
  }
}
