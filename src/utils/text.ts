/** White space, plus the zero-width and direction marks that pasted text carries. */
const SPACING_CHARACTERS = /[\s\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;

export function removeSpacing(text: string): string {
  return text.replace(SPACING_CHARACTERS, '');
}

/** Lower-cases `text` and removes its accents, for searching and sorting. */
export function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/’/g, "'")
    .toLowerCase();
}

/** Returns the first letters of the first and last words of `name`. */
export function getInitials(name: string): string {
  const [first = '', ...rest] = name
    .trim()
    .split(/\s+/)
    .map((word) => Array.from(word)[0]);
  return (first + (rest.pop() ?? '')).toUpperCase();
}

/** Splits `text` into groups of `groupLength` characters. The last group can be shorter. */
export function groupCharacters(
  text: string,
  groupLength: number,
  separator = ' '
): string {
  return (
    text.match(new RegExp(`.{1,${groupLength}}`, 'g'))?.join(separator) ?? ''
  );
}
