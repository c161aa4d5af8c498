import fc from 'fast-check';
import Papa from 'papaparse';
import {
  buildLedgerCsv,
  calculateChartStep,
  calculateMemberTotals,
  calculateMonthlyTotals,
  calculateTotals,
  splitFee,
  type LedgerEntry,
} from '.';

function buildEntry(overrides: Partial<LedgerEntry>): LedgerEntry {
  return {
    type: 'income',
    amountMinor: 5000,
    status: 'confirmed',
    date: '2026-03-06',
    payerId: 'a',
    ...overrides,
  };
}

describe('calculateTotals', () => {
  it('excludes pending and rejected entries', () => {
    const entries = [
      buildEntry({}),
      buildEntry({status: 'pending'}),
      buildEntry({status: 'rejected'}),
    ];

    expect(calculateTotals(entries).balanceMinor).toBe(5000);
  });

  it('returns a negative balanceMinor when expenses exceed income', () => {
    const entries = [buildEntry({}), buildEntry({type: 'expense', amountMinor: 5001})];

    expect(calculateTotals(entries)).toEqual({
      incomeMinor: 5000,
      expenseMinor: 5001,
      balanceMinor: -1,
    });
  });
});

describe('calculateMonthlyTotals', () => {
  it('returns every month of the range, also from the 31st and across a year end', () => {
    const entries = ['2025-11-30', '2025-12-01', '2026-03-31'].map(date => buildEntry({date}));

    const totals = calculateMonthlyTotals(entries, '2026-03-31', 4);

    expect(totals.map(({month, incomeMinor}) => [month, incomeMinor])).toEqual([
      ['2025-12', 5000],
      ['2026-01', 0],
      ['2026-02', 0],
      ['2026-03', 5000],
    ]);
  });
});

describe('calculateMemberTotals', () => {
  it('attributes a share to its payee and any other entry to its payer', () => {
    const entries = [
      buildEntry({}),
      buildEntry({type: 'expense', amountMinor: 300}),
      buildEntry({type: 'expense', amountMinor: 2000, payeeId: 'b'}),
      buildEntry({payerId: 'c', status: 'pending'}),
    ];

    expect(calculateMemberTotals(entries)).toEqual([
      {userId: 'a', handedInMinor: 5000, paidMinor: 300, receivedMinor: 0},
      {userId: 'b', handedInMinor: 0, paidMinor: 0, receivedMinor: 2000},
    ]);
  });
});

describe('splitFee', () => {
  it('returns the largest whole shares that, with the remainder, equal feeMinor', () => {
    const fees = fc.integer({min: 1, max: 999_999_999_999});
    fc.assert(
      fc.property(fees, fc.integer({min: 1, max: 200}), (feeMinor, payeeCount) => {
        const {shareMinor, remainderMinor} = splitFee(feeMinor, payeeCount);
        expect(BigInt(shareMinor) * BigInt(payeeCount) + BigInt(remainderMinor)).toBe(
          BigInt(feeMinor),
        );
        expect(remainderMinor).toBeLessThan(payeeCount);
      }),
      {seed: 1, numRuns: 500},
    );
  });
});

describe('calculateChartStep', () => {
  it.each([
    [0, 100],
    [58000, 30000],
    [60000, 30000],
    [60001, 40000],
    [170000, 100000],
  ])('covers maxValue %i with two steps of %i', (maxValue, expectedStep) => {
    expect(calculateChartStep(maxValue, 100)).toBe(expectedStep);
  });
});

describe('buildLedgerCsv', () => {
  const parseCells = (csv: string) => Papa.parse<string[]>(csv, {delimiter: ','}).data[0];

  it.each([
    '=1+1',
    '+44 20',
    '-5 strings',
    '@SUM(A1)',
    ' =1+1',
    '\tx',
    '=1+1\nsecond line',
    '＝1+1',
  ])('prefixes %j with an apostrophe', text => {
    expect(parseCells(buildLedgerCsv([[text]], 'GBP', 'en-GB'))).toEqual([`'${text}`]);
  });

  it('preserves delimiters, quotes and line breaks in text', () => {
    const text = 'Café, "Молния"\n12" snare';

    expect(parseCells(buildLedgerCsv([[text, 1999]], 'GBP', 'en-GB'))).toEqual([text, '19.99']);
  });

  it('uses semicolons in a locale with a decimal comma', () => {
    expect(buildLedgerCsv([['Gage', 123450]], 'EUR', 'de-DE')).toBe('\ufeffGage;1234,50\r\n');
  });
});
