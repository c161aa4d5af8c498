import {parseInstruments, toggleInstrument} from './instruments';

describe('parseInstruments', () => {
  it.each([
    ['', []],
    [' Bass ,double   bass;Keys, ', ['Bass', 'double bass', 'Keys']],
    ['Bass, bass', ['Bass']],
    ['ギター、ベース', ['ギター', 'ベース']],
  ])('parses %j', (text, expected) => {
    expect(parseInstruments(text)).toEqual(expected);
  });
});

describe('toggleInstrument', () => {
  it('appends an instrument that text lacks', () => {
    expect(toggleInstrument('Bass,', 'Keys')).toBe('Bass, Keys');
  });

  it('removes an instrument that text lists in any case', () => {
    expect(toggleInstrument('bass, Keys', 'Bass')).toBe('Keys');
  });
});
