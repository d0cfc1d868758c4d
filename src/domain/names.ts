import { err, ok, type Result } from 'neverthrow';
import { countGraphemes } from 'unicode-segmenter/grapheme';

import { mapPlayers, PLAYERS, type ByPlayer, type Player } from './player';

const MAX_NAME_LENGTH = 20;

/** Trims, collapses whitespace, and removes the invisible marks that pasted text can carry. */
export function cleanName(text: string): string {
  return text
    .replace(/[\u200B\u200E\u200F\u202A-\u202E]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns the key under which two spellings of a name are equal. Also used for search text. */
export function getNameKey(name: string): string {
  return (
    cleanName(name.normalize('NFKC'))
      .toLowerCase()
      // toLowerCase maps Σ by its position in the word, and İ to i plus a combining dot.
      .replaceAll('ς', 'σ')
      .replaceAll('i\u0307', 'i')
      // iOS types a curly apostrophe where other keyboards type a straight one.
      .replaceAll('’', "'")
  );
}

export function isSameName(first: string, second: string): boolean {
  return getNameKey(first) === getNameKey(second);
}

export function getFallbackName(player: Player): string {
  return `Player ${player}`;
}

/** Cleans both names, and replaces a blank one with its fallback. */
export function applyFallbackNames(input: ByPlayer<string>): ByPlayer<string> {
  return mapPlayers((player) => cleanName(input[player]) || getFallbackName(player));
}

/** Returns the user-facing reason why a cleaned `name` is invalid, or null. */
export function findNameError(name: string): string | null {
  if (name === '') return 'Enter a name.';
  if (/\p{Cc}/u.test(name)) return "A name can't contain control characters.";
  // A grapheme is at least one code unit, so a short string needs no segmentation.
  if (name.length > MAX_NAME_LENGTH && countGraphemes(name) > MAX_NAME_LENGTH) {
    return `A name can have at most ${MAX_NAME_LENGTH} characters.`;
  }
  return null;
}

export type NameError = Readonly<{ player: Player; message: string }>;

export function parseNames(input: ByPlayer<string>): Result<ByPlayer<string>, NameError> {
  const names = applyFallbackNames(input);
  for (const player of PLAYERS) {
    const message = findNameError(names[player]);
    if (message) return err({ player, message });
  }
  return isSameName(names[1], names[2])
    ? err({ player: 2, message: 'The two players need different names.' })
    : ok(names);
}
