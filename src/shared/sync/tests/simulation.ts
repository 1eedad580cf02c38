import fc from 'fast-check';

import { createRow, deleteRow, restoreRow, updateRow, type Change } from '@/shared/domain/changes';

import { InMemoryApi } from '../../../../dev/inMemoryApi';
import { TEST_HOME_ID, TEST_USER_ID } from '../../../../dev/testing/rows';
import { TEST_EMAIL } from '../../../../dev/testing/testDevice';
import { NETWORK_FAULTS, SimulatedDevice } from './simulatedDevice';

const DAY_MS = 24 * 60 * 60 * 1000;
const DEVICE_COUNT = 3;
const ROOM_IDS = ['room-1', 'room-2', 'room-3'];
const EDITED_FIELDS = ['lengthFt', 'widthFt'] as const;

const roomId = fc.constantFrom(...ROOM_IDS);

const action = fc.oneof(
  {
    weight: 6,
    arbitrary: fc.record({
      type: fc.constant('edit'),
      roomId,
      field: fc.constantFrom(...EDITED_FIELDS),
    }),
  },
  { weight: 4, arbitrary: fc.record({ type: fc.constant('sync') }) },
  fc.record({ type: fc.constant('toggleDeletion'), roomId }),
  fc.record({ type: fc.constant('toggleConnection') }),
  fc.record({ type: fc.constant('setClock'), errorMs: fc.integer({ min: -DAY_MS, max: DAY_MS }) }),
  fc.record({
    type: fc.constant('failRequests'),
    faults: fc.array(fc.constantFrom(...NETWORK_FAULTS), { minLength: 1, maxLength: 4 }),
  }),
  fc.record({ type: fc.constant('killAfterWrites'), writeCount: fc.nat(6) }),
  fc.record({ type: fc.constant('restart') }),
);

export const simulationSteps = fc.array(
  fc.record({
    deviceIndex: fc.nat(DEVICE_COUNT - 1),
    elapsedMs: fc.constantFrom(0, 1, 5000),
    action,
  }),
  { minLength: 20, maxLength: 80, size: 'max' },
);

type Step = (typeof simulationSteps extends fc.Arbitrary<infer Steps> ? Steps : never)[number];

/** A write whose commit resolved. Each one has a value that no other write uses. */
export interface FieldWrite {
  roomId: string;
  field: string;
  /** Every value of the field that the device had shown before this write. */
  seenValues: unknown[];
}

export class Simulation {
  readonly storedMutationIds: string[] = [];
  readonly fieldWrites: FieldWrite[] = [];
  private now = Date.UTC(2027, 0, 1);
  private readonly serverClock = { now: () => this.now };
  readonly api = new InMemoryApi(this.serverClock);
  readonly devices = Array.from(
    { length: DEVICE_COUNT },
    () => new SimulatedDevice(this.api, this.serverClock),
  );
  private readonly seenValuesByKey = new Map<string, unknown[]>();
  private lastValue = 0;

  /** Runs `steps`, then ends every fault and lets each device sync twice. */
  async run(steps: readonly Step[]): Promise<void> {
    this.api.pageSize = 1;
    this.api.accounts.createSession(TEST_EMAIL, TEST_USER_ID);
    this.api.createHome(TEST_USER_ID, {
      id: TEST_HOME_ID,
      name: 'Home',
      units: 'metric',
      currency: 'EUR',
    });
    await this.recoverAndSync();
    for (const step of steps) {
      await this.runStep(step);
    }
    await this.recoverAndSync();
    await this.recoverAndSync();
    await Promise.all(this.devices.map(device => device.engine.stop()));
  }

  private async recoverAndSync(): Promise<void> {
    for (const device of this.devices) {
      device.isOnline = true;
      device.networkFaults = [];
      await device.restart();
      await device.engine.syncNow();
    }
  }

  private async runStep(step: Step): Promise<void> {
    const device = this.devices[step.deviceIndex]!;
    this.now += step.elapsedMs;
    if (device.appProcess.isKilled) await device.restart();
    this.recordSeenValues(step.deviceIndex);
    switch (step.action.type) {
      case 'edit':
        return this.editField(step.deviceIndex, step.action.roomId, step.action.field);
      case 'toggleDeletion':
        return this.toggleDeletion(device, step.action.roomId);
      case 'sync':
        return device.engine.syncNow();
      case 'restart':
        return device.restart();
      case 'toggleConnection':
        device.isOnline = !device.isOnline;
        break;
      case 'setClock':
        device.clockErrorMs = step.action.errorMs;
        break;
      case 'failRequests':
        device.networkFaults = [...step.action.faults];
        break;
      case 'killAfterWrites':
        device.appProcess.remainingWriteCount = step.action.writeCount;
    }
  }

  private listSeenValues(deviceIndex: number, id: string, field: string): unknown[] {
    return this.seenValuesByKey.get(`${deviceIndex}/${id}/${field}`) ?? [];
  }

  private recordSeenValues(deviceIndex: number): void {
    for (const id of ROOM_IDS) {
      const row = this.devices[deviceIndex]!.home.findStoredRow(id)?.row;
      for (const field of EDITED_FIELDS) {
        const seenValues = [...this.listSeenValues(deviceIndex, id, field), row?.[field]];
        this.seenValuesByKey.set(`${deviceIndex}/${id}/${field}`, seenValues);
      }
    }
  }

  private async editField(deviceIndex: number, id: string, field: string): Promise<void> {
    const changes = [
      createRow('room', id, { name: id }),
      updateRow('room', id, { [field]: ++this.lastValue }),
    ];
    if (await this.commit(this.devices[deviceIndex]!, changes)) {
      this.fieldWrites.push({
        roomId: id,
        field,
        seenValues: this.listSeenValues(deviceIndex, id, field),
      });
    }
  }

  private async toggleDeletion(device: SimulatedDevice, id: string): Promise<void> {
    const row = device.home.findStoredRow(id)?.row;
    if (row) {
      await this.commit(device, [row.deletedAt ? restoreRow('room', id) : deleteRow('room', id)]);
    }
  }

  private async commit(device: SimulatedDevice, changes: Change[]): Promise<boolean> {
    const committed = device.engine.commit(TEST_HOME_ID, changes);
    const mutationId = device.home.edits.outbox.listEntries().at(-1)!.id;
    const isStored = await committed.then(
      () => true,
      () => false,
    );
    if (isStored) this.storedMutationIds.push(mutationId);
    return isStored;
  }
}
