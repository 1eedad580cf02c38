/** The largest value of each calculator input. */
export const INPUT_LIMITS = {
  overagePct: 100,
  coatCount: 10,
  boxCoverageSqFt: 10_000,
  paintCoverageSqFt: 10_000,
  customAreaSqFt: 40_000,
};
