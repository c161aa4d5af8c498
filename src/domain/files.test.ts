import {buildFile} from '../../dev/fakes/fileRecords';
import {filterFiles, formatFileSize, getFileKind, isInlineImage, toLocalFileName} from './files';

describe('formatFileSize', () => {
  it.each([
    [0, '0\u00a0KB'],
    [1, '1\u00a0KB'],
    [245_760, '240\u00a0KB'],
    [1_048_575, '1\u00a0MB'],
    [52_428_800, '50\u00a0MB'],
    [52_428_801, '50.1\u00a0MB'],
    [222_000_000, '212\u00a0MB'],
  ])('formats %d bytes as %s', (sizeBytes, expected) => {
    expect(formatFileSize(sizeBytes)).toBe(expected);
  });
});

describe('getFileKind', () => {
  it.each([
    ['image/heic', 'image'],
    ['audio/x-m4a', 'audio'],
    ['video/quicktime', 'video'],
    ['application/pdf', 'document'],
    ['text/plain', 'document'],
    ['application/zip', 'other'],
  ])('classifies %s as %s', (mime, expected) => {
    expect(getFileKind(mime)).toBe(expected);
  });
});

describe('isInlineImage', () => {
  it('excludes SVG', () => {
    expect(isInlineImage('image/svg+xml')).toBe(false);
  });
});

describe('toLocalFileName', () => {
  it('replaces path separators and URI delimiters', () => {
    expect(toLocalFileName('../Take #2: 100%.wav')).toBe('.._Take _2_ 100_.wav');
  });

  it('shortens a long name and keeps its extension', () => {
    expect(toLocalFileName(`${'🎸'.repeat(251)}.pdf`)).toBe(`${'🎸'.repeat(56)}.pdf`);
  });
});

describe('filterFiles', () => {
  const files = [
    buildFile('demo', {name: 'Café demo.mp3', mime: 'audio/mpeg', uploaderId: 'Theo'}),
    buildFile('chart', {name: 'Cafe chart.pdf', uploaderId: 'Nia'}),
  ];

  it.each([
    [' CAFE ', 'all', ['demo', 'chart']],
    ['cafe\u0301', 'audio', ['demo']],
    ['nia cafe', 'all', ['chart']],
    ['.*', 'all', []],
  ] as const)('for query %j and kind %s returns %j', (query, kind, expectedIds) => {
    expect(filterFiles(files, {query, kind}, userId => userId).map(file => file.id)).toEqual(
      expectedIds,
    );
  });
});
