const KATAKANA_TO_HIRAGANA = -0x60;

/** Drops what differs between spellings of a name: width, case, script, accents and spacing. */
export const foldName = (text: string): string =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(/[\s\-_.・]/g, '')
    .replace(/[ァ-ヶ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) + KATAKANA_TO_HIRAGANA));

/** Makes a parser that knows each value by any of its names. */
export function parserOfNames<T>(
  values: readonly T[],
  namesOf: (value: T) => readonly string[],
): (text: string) => T | null {
  const byName = new Map(
    values.flatMap((value) => namesOf(value).map((name) => [foldName(name), value] as const)),
  );
  return (text) => byName.get(foldName(text)) ?? null;
}
