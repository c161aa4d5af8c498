import {formatDuration, parseDuration} from './duration';

it.each([
  ['3:45', 225],
  ['0:04:30', 270],
  ['215', 215],
  ['3m 45s', 225],
  ["3'45", 225],
  ['4 min', 240],
  ['3.45', null],
  ['3:75', null],
  ['', null],
])('parseDuration reads "%s" as %s', (text, expected) => {
  expect(parseDuration(text)).toBe(expected);
});

it.each([
  [5, '0:05'],
  [228, '3:48'],
  [3725, '1:02:05'],
])('formatDuration writes %d as %s', (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected);
});
