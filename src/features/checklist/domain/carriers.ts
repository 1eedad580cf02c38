/** Keys are the names that the server's mail parser writes to `item.carrier`. */
const TRACKING_URL_PREFIXES = new Map([
  ['UPS', 'https://www.ups.com/track?tracknum='],
  ['FedEx', 'https://www.fedex.com/fedextrack/?trknbr='],
  ['USPS', 'https://tools.usps.com/go/TrackConfirmAction?tLabels='],
  ['DHL', 'https://www.dhl.com/global-en/home/tracking.html?tracking-id='],
  ['Amazon', 'https://track.amazon.com/tracking/'],
  ['OnTrac', 'https://www.ontrac.com/tracking/?number='],
  ['Canada Post', 'https://www.canadapost-postescanada.ca/track-reperage/en#/search?searchFor='],
  ['Purolator', 'https://www.purolator.com/en/shipping/tracker?pin='],
  ['Royal Mail', 'https://www.royalmail.com/track-your-item#/tracking-results/'],
  ['Evri', 'https://www.evri.com/track/parcel/'],
  ['DPD', 'https://tracking.dpd.de/status/en_US/parcel/'],
  ['GLS', 'https://gls-group.eu/EU/en/parcel-tracking?match='],
  ['Parcelforce', 'https://www.parcelforce.com/track-trace?trackNumber='],
  ['Australia Post', 'https://auspost.com.au/mypost/track/details/'],
  ['ABF Freight', 'https://view.arcb.com/nlo/tools/tracking/'],
  ['Estes', 'https://www.estes-express.com/myestes/shipment-tracking/?type=PRO&query='],
  ['FedEx Freight', 'https://www.fedex.com/fedextrack/?trknbr='],
  [
    'Old Dominion',
    'https://www.odfl.com/us/en/tools/trace-track-ltl-freight/trace.html?proNumbers=',
  ],
  ['R+L Carriers', 'https://www2.rlcarriers.com/freight/shipping/shipment-tracing?pro='],
  ['Saia', 'https://www.saia.com/track/details;pro='],
  ['TForce Freight', 'https://www.tforcefreight.com/ltl/apps/Tracking?proNumbers='],
  ['XPO', 'https://ext-web.ltl-xpo.com/public-app/shipments?referenceNumber='],
]);

const VISIBLE_CHARACTER_COUNT = 4;

/** Returns the carriers that have a tracking page, and `currentCarrier` if it is another one. */
export function listCarrierNames(currentCarrier: string | null): string[] {
  const names = [...TRACKING_URL_PREFIXES.keys()];
  return currentCarrier && !names.includes(currentCarrier) ? [currentCarrier, ...names] : names;
}

/** Returns null without a `trackingNumber`, or for a `carrier` with no known tracking page. */
export function buildTrackingUrl(
  carrier: string | null,
  trackingNumber: string | null,
): string | null {
  const prefix = carrier && TRACKING_URL_PREFIXES.get(carrier);
  return prefix && trackingNumber
    ? prefix + encodeURIComponent(trackingNumber.replace(/\s/g, ''))
    : null;
}

/** Returns text such as "UPS · …6784", or null without a `trackingNumber`. */
export function abbreviateTracking(
  carrier: string | null,
  trackingNumber: string | null,
): string | null {
  if (!trackingNumber) {
    return null;
  }
  return carrier
    ? `${carrier} · …${trackingNumber.slice(-VISIBLE_CHARACTER_COUNT)}`
    : trackingNumber;
}
