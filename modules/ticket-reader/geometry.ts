/** In pixels. `right` and `bottom` lie just outside. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export const widthOf = (box: Box): number => box.right - box.left;

export const heightOf = (box: Box): number => box.bottom - box.top;

export const centreX = (box: Box): number => (box.left + box.right) / 2;

export const centreY = (box: Box): number => (box.top + box.bottom) / 2;

/** Negative by as much as the boxes overlap. */
export const gapX = (a: Box, b: Box): number =>
  Math.max(a.left, b.left) - Math.min(a.right, b.right);

export const gapY = (a: Box, b: Box): number =>
  Math.max(a.top, b.top) - Math.min(a.bottom, b.bottom);

export const leftToRight = (a: Box, b: Box): number => a.left - b.left;

export const boxAround = (boxes: readonly Box[]): Box => ({
  left: Math.min(...boxes.map(({ left }) => left)),
  top: Math.min(...boxes.map(({ top }) => top)),
  right: Math.max(...boxes.map(({ right }) => right)),
  bottom: Math.max(...boxes.map(({ bottom }) => bottom)),
});
