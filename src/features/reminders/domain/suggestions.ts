import type { Reminder } from '@/shared/domain/entities';

interface SuggestionRule {
  intervalDays: number;
  /** Matches the name of a product that needs this service. */
  productPattern?: RegExp;
}

const ALARM_PATTERN = /\b(smoke|carbon monoxide|co) (alarm|detector)/i;
const REFRIGERATOR_PATTERN = /\b(refrigerator|fridge)/i;

/** The keys are stored as `reminder.suggestionId`. The order is the order on screen. */
const SUGGESTION_RULES = {
  alarmTest: { intervalDays: 30, productPattern: ALARM_PATTERN },
  furnaceFilter: { intervalDays: 90, productPattern: /\b(furnace|hvac|air handler|heat pump)/i },
  gutters: { intervalDays: 180, productPattern: /\bgutter/i },
  alarmBatteries: { intervalDays: 365, productPattern: ALARM_PATTERN },
  fireExtinguisher: { intervalDays: 180, productPattern: /\bextinguisher/i },
  groundFaultTest: { intervalDays: 30, productPattern: /\b(gfci|rcd)/i },
  caulk: { intervalDays: 365, productPattern: /\b(grout|bathtub|tub)\b/i },
  waterShutoff: { intervalDays: 365 },
  waterHeater: { intervalDays: 365, productPattern: /\bwater heater/i },
  heatingService: {
    intervalDays: 365,
    productPattern:
      /\b(furnace|hvac|boiler|heat pump|air condition|mini.?split|heating and cooling)/i,
  },
  hoodFilter: { intervalDays: 30, productPattern: /\bhoods?\b/i },
  dishwasherFilter: { intervalDays: 30, productPattern: /\bdishwasher/i },
  refrigeratorFilter: { intervalDays: 180, productPattern: REFRIGERATOR_PATTERN },
  refrigeratorCoils: { intervalDays: 180, productPattern: REFRIGERATOR_PATTERN },
  bathroomFan: { intervalDays: 180, productPattern: /\b(exhaust|extractor|bath(room)?) fan/i },
  dryerDuct: { intervalDays: 365, productPattern: /\bdryer\b/i },
  washerHoses: { intervalDays: 1825, productPattern: /\b(washer|washing machine)\b/i },
  sumpPump: { intervalDays: 90, productPattern: /\bsump\b/i },
  stoneSealing: { intervalDays: 365, productPattern: /\b(granite|marble|quartzite|travertine)/i },
  chimney: { intervalDays: 365, productPattern: /\b(chimney|fireplace|wood stove)\b(?! hood)/i },
  radonTest: { intervalDays: 730, productPattern: /\bradon/i },
  septicTank: { intervalDays: 1095, productPattern: /\bseptic/i },
  alarmReplacement: { intervalDays: 3650, productPattern: ALARM_PATTERN },
} satisfies Record<string, SuggestionRule>;

export type SuggestionId = keyof typeof SUGGESTION_RULES;

export interface Suggestion {
  id: SuggestionId;
  intervalDays: number;
  /** The home's product that needs this service, if it has one. */
  productName: string | undefined;
}

/** Lists the suggestions that are not yet among `reminders`. */
export function listSuggestions(
  productNames: readonly string[],
  reminders: readonly Pick<Reminder, 'suggestionId'>[],
): Suggestion[] {
  const usedIds = new Set(reminders.map(reminder => reminder.suggestionId));
  const rules = Object.entries(SUGGESTION_RULES) as [SuggestionId, SuggestionRule][];
  return rules
    .filter(([id]) => !usedIds.has(id))
    .map(([id, { intervalDays, productPattern }]) => ({
      id,
      intervalDays,
      productName: productPattern && productNames.find(name => productPattern.test(name)),
    }));
}
