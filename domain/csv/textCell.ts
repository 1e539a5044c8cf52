const UUID = /^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$/;
const FORMULA_OR_CONSTANT = /^[\s=+\-−@'"#]|\s$|^(?:true|false)$/i;
const WORDS_OF_DATES =
  /(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*|[ap]m|[年月日時分秒午前後令和平成昭大正明治元円]/gi;
const WORD = /[a-z]{2}|[ぁ-んァ-ン一-龠]/i;

// Control characters make a file look binary, and half a surrogate pair has no UTF-8.
const PAIR_OR_UNWRITABLE = /[\ud800-\udbff][\udc00-\udfff]|[\0-\b\v-\x1f\ud800-\udfff]|\{(?=U\+)/g;
const CHARACTER_CODE = /\{U\+([\dA-F]{4})\}/g;

const spellOutUnwritable = (text: string): string =>
  text.replace(PAIR_OR_UNWRITABLE, (found) =>
    found.length > 1
      ? found
      : `{U+${found.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}}`,
  );

function spreadsheetWouldAlter(text: string): boolean {
  const plain = text.normalize('NFKC');
  const isNumberOrDate = /\d/.test(plain) && !WORD.test(plain.replace(WORDS_OF_DATES, ' '));
  return isNumberOrDate || FORMULA_OR_CONSTANT.test(plain);
}

const isBracketed = (text: string): boolean => text.startsWith('[') && text.endsWith(']');

/**
 * Puts text in brackets where a spreadsheet would take it for a formula, number or date.
 * The usual leading apostrophe would not do: some spreadsheets keep it and others drop it.
 */
export function protectText(text: string): string {
  if (text === '' || UUID.test(text)) return text;
  const writable = spellOutUnwritable(text);
  const isSafe = writable === text && !isBracketed(text) && !spreadsheetWouldAlter(text);
  return isSafe ? text : `[${writable}]`;
}

export function unprotectText(cell: string): string {
  if (!isBracketed(cell)) return cell;
  return cell
    .slice(1, -1)
    .replace(CHARACTER_CODE, (_, code: string) => String.fromCharCode(parseInt(code, 16)));
}
