import { shallow } from 'zustand/shallow';

import type { HomeListing } from '@/shared/domain/entities';

import type { LocalData } from './localData';

export interface HomeDetails extends HomeListing {
  /** False until the first download is complete. The home's rows read as empty until then. */
  isDownloaded: boolean;
}

const cachedDetails = new WeakMap<HomeListing, HomeDetails>();

/** The listing with the synced `home` row on top. Returns the same object until it changes. */
export function getHomeDetails(data: LocalData, listing: HomeListing): HomeDetails {
  const { reader, isDownloaded } = data.getHome(listing.id);
  const { name, units, currency } = reader.getRow('home', listing.id) ?? listing;
  const details = { ...listing, name, units, currency, isDownloaded };
  const previousDetails = cachedDetails.get(listing);
  if (previousDetails && shallow(previousDetails, details)) {
    return previousDetails;
  }
  cachedDetails.set(listing, details);
  return details;
}
