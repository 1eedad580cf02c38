import fc from 'fast-check';

import { TEST_HOME_ID } from '../../../../dev/testing/rows';
import { Simulation, simulationSteps } from './simulation';

const SEED = 20270111;
const RUN_COUNT = 120;

function assertAfterSimulation(check: (simulation: Simulation) => void): Promise<void> {
  const property = fc.asyncProperty(simulationSteps, async steps => {
    const simulation = new Simulation();
    await simulation.run(steps);
    check(simulation);
  });
  return fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
}

function sortById<Row extends { id: string }>(rows: readonly Row[]): Row[] {
  return [...rows].sort((a, b) => a.id.localeCompare(b.id));
}

// Backoff timers never fire, so that only the generated steps decide when a device syncs.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('three devices with wrong clocks, network faults and kills', () => {
  it('converge on the server’s rows', () =>
    assertAfterSimulation(({ api, devices }) => {
      const serverRooms = (api.readRows(TEST_HOME_ID).room ?? []).filter(room => !room.deletedAt);
      for (const device of devices) {
        expect(sortById(device.home.reader.listRows('room'))).toEqual(sortById(serverRooms));
      }
    }));

  it('deliver every stored edit to the server', () =>
    assertAfterSimulation(({ api, storedMutationIds }) => {
      const { appliedMutationIds } = api.homesById.get(TEST_HOME_ID)!;
      expect(storedMutationIds.filter(id => !appliedMutationIds.has(id))).toEqual([]);
    }));

  it('never end on a value that the device of an edit had seen before it', () =>
    assertAfterSimulation(({ api, fieldWrites }) => {
      const { rowsById } = api.homesById.get(TEST_HOME_ID)!;
      for (const { roomId, field, seenValues } of fieldWrites) {
        expect(seenValues).not.toContain(rowsById.get(roomId)?.row[field]);
      }
    }));
});
