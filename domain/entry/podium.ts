import { ascending } from '../lists';
import { PODIUM, type Finish } from '../race';

/** The bikes in first, second and third place. A dead heat leaves the next place empty. */
export type Podium = readonly (readonly number[])[];

export const EMPTY_PODIUM: Podium = [[], [], []];

const bikesAhead = (podium: Podium, place: number): number => podium.slice(0, place).flat().length;

/** False for a place that a dead heat ahead of it has used up. */
export const isAwarded = (podium: Podium, place: number): boolean =>
  bikesAhead(podium, place) <= place;

export const firstOpenPlace = (podium: Podium): number | null => {
  const place = podium.findIndex((bikes, i) => bikes.length === 0 && isAwarded(podium, i));
  return place < 0 ? null : place;
};

/** Moves each group down past the dead heats ahead of it, and off the podium if need be. */
export function podiumOf(groups: Finish['places']): Podium {
  const podium = [...EMPTY_PODIUM];
  let earliest = 0;
  groups.forEach((bikes, wanted) => {
    if (bikes.length === 0) return;
    const place = Math.max(wanted, earliest);
    if (place < PODIUM) podium[place] = bikes;
    earliest = place + bikes.length;
  });
  return podium;
}

export const withoutBike = (podium: Podium, bike: number): Podium =>
  podium.map((bikes) => bikes.filter((other) => other !== bike));

/** A tap on a bike takes it off, or puts it in `tiedPlace` or else in the first open place. */
export function withTappedBike(podium: Podium, bike: number, tiedPlace: number | null): Podium {
  const isPlaced = (tiedPlace === null ? podium.flat() : podium[tiedPlace]).includes(bike);
  const others = withoutBike(podium, bike);
  if (isPlaced) return others;
  const place = tiedPlace ?? firstOpenPlace(podium);
  return podiumOf(others.map((bikes, i) => (i === place ? ascending([...bikes, bike]) : bikes)));
}

/** True when places were filled from the top but not all three: the rest may have fallen. */
export function mayEndShort(podium: Podium): boolean {
  const open = firstOpenPlace(podium);
  return open !== null && open > 0 && podium.slice(open).flat().length === 0;
}

/** The finishing order, once there is enough of it to judge by. */
export function placesOf(podium: Podium, endsShort: boolean): Finish['places'] | null {
  const isComplete = firstOpenPlace(podium) === null || (endsShort && mayEndShort(podium));
  return isComplete ? podium.filter((bikes) => bikes.length > 0) : null;
}
