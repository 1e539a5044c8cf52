import { VENUES, type Venue } from '../venues';
import { foldName, parserOfNames } from './text';

const SUFFIX = /(?:競輪場?|けいりん|keirin|velodrome)$/;

const namesOf = ({ name, kana, romaji, aliases }: Venue): string[] => [
  name,
  kana,
  romaji,
  ...aliases,
];
const bareName = (text: string): string => foldName(text).replace(SUFFIX, '');
const venueNamed = parserOfNames(VENUES, namesOf);

export const parseVenueId = (text: string): string | null => venueNamed(bareName(text))?.id ?? null;

export function searchVenues(query: string): Venue[] {
  const part = bareName(query);
  return VENUES.filter((venue) => namesOf(venue).some((name) => foldName(name).includes(part)));
}
