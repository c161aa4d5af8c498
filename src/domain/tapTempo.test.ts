import {addTap, calculateTempo} from './tapTempo';

it.each([
  ['one tap gives no tempo', [0], null],
  ['uneven taps give their mean', [0, 480, 1020, 1500], 120],
  ['a long pause restarts the count', [0, 500, 9000, 10000], 60],
  ['very fast taps give the highest tempo', [0, 10], 300],
])('%s', (_, tapTimesMs, expectedTempo) => {
  expect(calculateTempo(tapTimesMs.reduce(addTap, []))).toBe(expectedTempo);
});
