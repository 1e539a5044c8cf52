import { scaleLinear, type ScaleLinear } from 'd3-scale';

export type Scale = ScaleLinear<number, number>;

/** Room for the axes' labels. */
export const MARGIN = { left: 46, right: 6, top: 8, bottom: 22 };

const SMALLEST_SPAN = 100;

/** Always takes in zero. */
export function profitScale(amounts: readonly number[], top: number, bottom: number): Scale {
  const lowest = Math.min(0, ...amounts);
  const highest = Math.max(0, lowest + SMALLEST_SPAN, ...amounts);
  return scaleLinear([lowest, highest], [bottom, top]);
}

/** The indexes of about `most` values that keep both ends, every peak and every trough. */
export function thinnedIndexes(values: readonly number[], most: number): number[] {
  const stretch = Math.ceil((2 * values.length) / most);
  const kept = new Set([0]);
  for (let start = 0; start < values.length; start += stretch) {
    let low = start;
    let high = start;
    for (let i = start; i < Math.min(values.length, start + stretch); i++) {
      if (values[i] < values[low]) low = i;
      if (values[i] > values[high]) high = i;
    }
    kept.add(Math.min(low, high)).add(Math.max(low, high));
  }
  return [...kept.add(values.length - 1)];
}
