export interface DonutArc {
  /** The index of the arc's value in the input. */
  index: number;
  /** Fractions of the full circle. */
  start: number;
  length: number;
}

/** Lays out the positive `values` on a circle that stands for `total`, or for their sum if larger. */
export function computeDonutArcs(values: readonly number[], total: number): DonutArc[] {
  const sum = values.reduce((partialSum, value) => partialSum + Math.max(0, value), 0);
  const scale = Math.max(total, sum);
  let end = 0;
  return values.flatMap((value, index) => {
    if (value <= 0) return [];
    const arc = { index, start: end, length: value / scale };
    end += arc.length;
    return arc;
  });
}
