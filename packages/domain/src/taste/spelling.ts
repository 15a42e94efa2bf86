import { distance } from 'fastest-levenshtein';
import { itemsOf } from '../vocabulary/field';
import { LOOKALIKES } from './lookalikes';

const REAL_WORDS = new Set(itemsOf(LOOKALIKES));
const MIN_LETTERS_FOR_A_SLIP = 5;
const MIN_LETTERS_FOR_A_WRONG_LETTER = 7;
const MIN_LETTERS_FOR_TWO_SLIPS = 10;

const undoubled = (word: string) => word.replace(/(.)\1+/g, '$1');

function isSwap(typed: string, word: string): boolean {
  const at = [...typed].findIndex((letter, index) => letter !== word[index]);
  return typed === word.slice(0, at) + word.charAt(at + 1) + word.charAt(at) + word.slice(at + 2);
}

/** Short words sit close together, so the shorter the word, the fewer slips are forgiven. */
function isTypoOf(typed: string, word: string): boolean {
  if (typed[0] !== word[0] || Math.abs(typed.length - word.length) > 3) return false;
  if (undoubled(typed) === undoubled(word)) return true;
  if (word.length < MIN_LETTERS_FOR_A_SLIP || typed.length < MIN_LETTERS_FOR_A_SLIP) return false;
  if (isSwap(typed, word)) return true;
  const slips = distance(typed, word);
  if (slips === 1)
    return typed.length !== word.length || word.length >= MIN_LETTERS_FOR_A_WRONG_LETTER;
  return slips === 2 && word.length >= MIN_LETTERS_FOR_TWO_SLIPS && typed.at(-1) === word.at(-1);
}

/** The word that was meant, or the same word where it is no near miss or is a word in its own right. */
export function correctSpelling(typed: string, words: readonly string[]): string {
  if (REAL_WORDS.has(typed) || REAL_WORDS.has(typed.replace(/s$/, ''))) return typed;
  return words.find((word) => isTypoOf(typed, word)) ?? typed;
}
