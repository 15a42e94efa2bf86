import type { Piece } from './pieces';

const LIKE: Piece = { role: 'like', text: 'love' };
const DISLIKE: Piece = { role: 'dislike', text: 'hate' };
const SHRUG: Piece = { role: 'shrug', text: 'okay' };
const AND: Piece = { role: 'and', text: 'and' };

const isTopic = ({ role }: Piece) => role === 'topic';
const says = (pieces: readonly Piece[], words: RegExp) =>
  pieces.some((piece) => piece.role !== 'topic' && words.test(piece.text));

/**
 * A clause as one or two plain statements. Comparisons turn their stance words around:
 * "I don't like opera as much as ballet" and "nothing is better than opera" reject nothing.
 */
export function restateComparison(pieces: Piece[]): Piece[][] {
  const at = pieces.findIndex(({ role }) => role === 'lesser');
  const [before, joint, after] = [
    pieces.slice(0, at),
    pieces.slice(at, at + 1),
    pieces.slice(at + 1),
  ];
  if (at < 0 || !after.some(isTopic)) return [pieces];
  const isHostile = before.some(({ role }) => role === 'scorn' || role === 'dislike');
  if (!before.some(isTopic))
    return says(before, /^nothing$/) ? [[isHostile ? DISLIKE : LIKE, ...after]] : [pieces];
  const isDenied = before.some(({ role }) => role === 'not') && says(joint, /^as much as$/);
  if (isDenied || says(joint, /^less than$/))
    return [
      [SHRUG, ...before.filter(isTopic)],
      [isHostile ? SHRUG : LIKE, ...after],
    ];
  return says(joint, /^as much as$/) ? [[...before, AND, ...after]] : [pieces];
}
