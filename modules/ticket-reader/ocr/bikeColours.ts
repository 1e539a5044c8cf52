import { bluenessOf, brightnessOf, rednessOf, type Colour } from '../image/bitmap';

const LEAST_SATURATION = 14;
const MID_BRIGHTNESS = 128;

/** Each bike's range of hue, in degrees of the colour plane. Neighbours overlap as sites differ. */
const HUES = [
  { bike: '3', from: 88, to: 122 },
  { bike: '4', from: -65, to: 5 },
  { bike: '5', from: 148, to: 180 },
  { bike: '6', from: -170, to: -80 },
  { bike: '7', from: 118, to: 153 },
  { bike: '8', from: 50, to: 108 },
  { bike: '9', from: 0, to: 60 },
];

/** The bikes whose official colour this could be. 1 is white and 2 is black. */
export function bikesOfColour(colour: Colour): string[] {
  const [blueness, redness] = [bluenessOf(colour), rednessOf(colour)];
  if (Math.hypot(blueness, redness) < LEAST_SATURATION) {
    return [brightnessOf(colour) > MID_BRIGHTNESS ? '1' : '2'];
  }
  const hue = (Math.atan2(redness, blueness) * 180) / Math.PI;
  return HUES.filter(({ from, to }) => hue >= from && hue <= to).map(({ bike }) => bike);
}
