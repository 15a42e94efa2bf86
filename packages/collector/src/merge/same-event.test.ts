import fc from 'fast-check';
import { expect, it } from 'vitest';
import { productionKey, sameEvent } from './same-event';

const showing = (source = '', title = '', time = '20:00') => ({
  source,
  title,
  time,
  date: '2027-03-05',
  venueId: 'annex',
});

it.each([
  ['Marla Quill', 'Marla Quill with Otter Pond', true],
  ['Kelo, Vash', 'Vash + Kelo', true],
  ['Nightjar Presents: Kelo', 'KELO - Long Way Tour', true],
  ['Salt &amp; Ink', 'SOLD OUT: Salt and Ink', true],
  ['Marla Quill (Early Show)', 'Marla Quill (Late Show)', false],
  ['Marla Quill & Otter Pond Revue', 'Marla Quill and the Inline Inks', true],
  ['Kelo Jazz Trio', 'Vash Jazz Trio', false],
  ['Garden Sounds: Kelo', 'Garden Sounds: Vash', false],
])('compares %j with %j', (a, b, isSame) => {
  expect(sameEvent(showing('a', a), showing('b', b))).toBe(isSame);
});

it('merges doors with show time, and keeps separate showings apart', () => {
  const others = [
    showing('b', 'Kelo', '19:00'),
    showing('b', 'Kelo', '22:30'),
    showing('a', 'Kelo', '19:00'),
    { ...showing('b', 'Kelo'), venueId: 'hall' },
  ];
  expect(others.map((other) => sameEvent(showing('a', 'Kelo'), other))).toEqual([
    true,
    false,
    false,
    false,
  ]);
});

it('gives the showings of a production one key', () => {
  expect(productionKey('The Long Way (Matinee) - SOLD OUT')).toBe(productionKey('The Long Way'));
});

it('answers alike in either order', () => {
  const title = fc
    .array(fc.constantFrom('Kelo', 'Vash', 'Quill', 'Tour', 'with', ':', ',', '-', 'Presents'))
    .map((words) => words.join(' '));
  const property = fc.property(title, title, (first, second) => {
    const [a, b] = [showing('a', first), showing('b', second)];
    expect(sameEvent(a, b)).toBe(sameEvent(b, a));
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
