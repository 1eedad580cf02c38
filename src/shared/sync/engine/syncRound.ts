import { ApiError, hasErrorStatus } from '@/shared/api';

import type { LocalData } from '../local/localData';
import type { LocalHome } from '../local/localHome';
import { OutboxSender } from './outboxSender';
import {
  hasGainedCapability,
  PLAN_LIMIT_STATUS,
  queueAllowedDeviceOnlyRows,
  requeuePlanRefusals,
} from './planChanges';
import { pullHome } from './pullHome';
import type { SyncApi } from './syncApi';
import type { SyncEmitters } from './syncEvents';

const HOME_LIST = 'homeList';

/** Without a connection or a valid token, the remaining steps of a round would fail too. */
function isFatalToRound(error: unknown): boolean {
  return error instanceof ApiError && (error.status === null || error.status === 401);
}

/** One pass over everything that is out of date: the home list, then each outbox and replica. */
export class SyncRound {
  /** The ids of the homes to pull, and `HOME_LIST` when the list must be fetched. */
  private readonly staleKeys = new Set<string>();
  private readonly sender: OutboxSender;

  constructor(
    private readonly data: LocalData,
    private readonly api: SyncApi,
    private readonly events: SyncEmitters,
  ) {
    this.sender = new OutboxSender(api, {
      onAccepted: (home, entries) => {
        this.markHomeStale(home.id);
        // The plan's project limits in `capabilities` depend on the open projects.
        if (entries.some(({ changes }) => changes.some(({ entity }) => entity === 'project'))) {
          this.markHomeListStale();
        }
      },
      onRefused: (home, { status, code }) => {
        this.markHomeListStale();
        if (status === PLAN_LIMIT_STATUS) {
          events.planLimitReached.emit({ homeId: home.id, code });
        }
      },
    });
  }

  markHomeStale(homeId: string): void {
    this.staleKeys.add(homeId);
  }

  markHomeListStale(): void {
    this.staleKeys.add(HOME_LIST);
  }

  markEverythingStale(): void {
    this.markHomeListStale();
    this.data.listings?.forEach(({ id }) => this.markHomeStale(id));
  }

  /** A failure in one home does not stop the others. Rejects with the first failure. */
  async run(): Promise<void> {
    const errors: unknown[] = [];
    const runStep = (step: Promise<void>): Promise<void> =>
      step.catch((error: unknown) => {
        if (isFatalToRound(error)) {
          throw error;
        }
        errors.push(error);
      });

    do {
      await runStep(this.refreshIfStale(HOME_LIST, () => this.refreshHomeList()));
      for (const home of this.listHomesActiveFirst()) {
        await runStep(this.sendEdits(home));
        await runStep(this.refreshIfStale(home.id, () => this.refreshHome(home)));
      }
    } while (errors.length === 0 && this.staleKeys.has(HOME_LIST));
    if (errors.length > 0) {
      throw errors[0];
    }
  }

  private listHomesActiveFirst(): LocalHome[] {
    const { activeHomeId } = this.data;
    return this.data
      .listHomes()
      .sort((a, b) => Number(b.id === activeHomeId) - Number(a.id === activeHomeId));
  }

  /** Clears the mark before the request, so that a notice that arrives during it is not lost. */
  private async refreshIfStale(key: string, refresh: () => Promise<void>): Promise<void> {
    if (this.staleKeys.delete(key)) {
      await refresh().catch((error: unknown) => {
        this.staleKeys.add(key);
        throw error;
      });
    }
  }

  private async refreshHomeList(): Promise<void> {
    const listings = await this.api.listHomes();
    for (const { id, capabilities } of listings) {
      const previous = this.data.findListing(id);
      if (previous && hasGainedCapability(previous.capabilities, capabilities)) {
        await requeuePlanRefusals(this.data.getHome(id));
      }
    }
    await this.data.saveListings(listings);
    listings
      .filter(({ id }) => !this.data.getHome(id).isDownloaded)
      .forEach(({ id }) => this.markHomeStale(id));
  }

  private async sendEdits(home: LocalHome): Promise<void> {
    const listing = this.data.findListing(home.id);
    if (listing) {
      await queueAllowedDeviceOnlyRows(home, listing.capabilities, this.data.clock.now());
    }
    await this.sender.sendOutbox(home);
  }

  private async refreshHome(home: LocalHome): Promise<void> {
    if (!this.data.findListing(home.id)) {
      return;
    }
    try {
      const { isFirstDownload, hasAccessChanged } = await pullHome(home, this.api);
      if (hasAccessChanged) {
        this.markHomeListStale();
      }
      const { id: homeId, reader } = home;
      this.events.homeChanged.emit({ homeId, reader, cause: 'pull', isFirstDownload });
    } catch (error) {
      if (!hasErrorStatus(error, 404)) {
        throw error;
      }
      // Access has probably ended. The list decides, so that a stray 404 deletes nothing.
      await this.refreshHomeList();
      if (this.data.findListing(home.id)) {
        throw error;
      }
    }
  }
}
