import type { Meaning } from './token';
import type { Word } from './words';

/** A stretch of a line's text and what it means. */
export interface Span extends Meaning {
  start: number;
  end: number;
  isDoubtful: boolean;
}

interface Match {
  word: Word;
  start: number;
  end: number;
  score: number;
}

/** More than one character, so that a misread long word loses to an exact word one shorter. */
const MISREAD_PENALTY = 1.5;
const CHARACTERS_PER_MISREAD = 3;
const MOST_MISREADS = 2;

/** Digits and spaces belong to the neighbours of a word, and are never a misread part of it. */
const misreadCost = (char: string): number => (/[\d\s]/.test(char) ? Infinity : 1);

function editDistance(read: string, word: string): number {
  let row = Array.from({ length: word.length + 1 }, (_, i) => i);
  for (const char of read) {
    const next = [row[0] + misreadCost(char)];
    for (let i = 0; i < word.length; i++) {
      const swapped = row[i] + (char === word[i] ? 0 : misreadCost(char));
      const skipped = row[i + 1] + (char === ' ' && i < word.length - 1 ? 0 : misreadCost(char));
      next.push(Math.min(swapped, skipped, next[i] + 1));
    }
    row = next;
  }
  return row[word.length];
}

function matchesOf(word: Word, text: string, misreads: number): Match[] {
  const { spelling } = word;
  if (Array.from(spelling).filter((char) => !text.includes(char)).length > misreads) return [];
  // Only a name may lose a character: two thirds of a label is mostly another word.
  const shortest =
    spelling.length - (word.kind === 'venue' || word.kind === 'betType' ? misreads : 0);
  const matches: Match[] = [];
  for (let start = 0; start < text.length; start++) {
    const lastEnd = Math.min(text.length, start + 2 * spelling.length);
    for (let end = start + shortest; end <= lastEnd; end++) {
      const distance = editDistance(text.slice(start, end), spelling);
      const score = Math.min(end - start, spelling.length) - MISREAD_PENALTY * distance;
      if (distance <= misreads) matches.push({ word, start, end, score });
    }
  }
  return matches;
}

const usualMisreads = ({ spelling }: Word): number =>
  /^[A-Z]/.test(spelling)
    ? 0
    : Math.min(MOST_MISREADS, Math.floor(spelling.length / CHARACTERS_PER_MISREAD));

const overlap = (a: Match, b: Match): boolean => a.start < b.end && b.start < a.end;

/** Finds the words that explain the text best. One that another explains as well is doubtful. */
export function matchWords(
  text: string,
  words: readonly Word[],
  misreadsIn: (word: Word) => number = usualMisreads,
): Span[] {
  const matches = words
    .flatMap((word) => matchesOf(word, text, misreadsIn(word)))
    .sort((a, b) => b.score - a.score || a.start - b.start);
  const chosen: Match[] = [];
  for (const match of matches) {
    if (!chosen.some((other) => overlap(match, other))) chosen.push(match);
  }
  return chosen.map(({ word: { kind, value }, start, end, score }) => {
    const isDoubtful = matches.some(
      (rival) => rival.score === score && rival.start === start && rival.word.value !== value,
    );
    return { kind, value, start, end, isDoubtful };
  });
}
