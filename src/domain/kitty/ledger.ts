import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';
import times from 'lodash/times';
import moment from 'moment';
import type {KittyEntry} from '../../services/api/api.generated';

/** The fields that totals depend on. A queued entry has them too. */
export type LedgerEntry = Pick<
  KittyEntry,
  'type' | 'amountMinor' | 'status' | 'date' | 'payerId' | 'payeeId'
>;

export interface LedgerTotals {
  incomeMinor: number;
  expenseMinor: number;
  balanceMinor: number;
}

export interface MonthlyTotals extends LedgerTotals {
  /** YYYY-MM. */
  month: string;
}

export interface MemberTotals {
  userId: string;
  /** Income that the member handed over. */
  handedInMinor: number;
  /** Expenses that the member paid. */
  paidMinor: number;
  /** Shares of split fees that the member received. */
  receivedMinor: number;
}

export const isConfirmed = (entry: LedgerEntry) => entry.status === 'confirmed';

export const getEntryMonth = (entry: LedgerEntry) => entry.date.slice(0, 'YYYY-MM'.length);

/** Returns amountMinor, negated for an expense. */
export function getSignedAmount(entry: LedgerEntry): number {
  return entry.type === 'income' ? entry.amountMinor : -entry.amountMinor;
}

/** Sums the confirmed entries. The server keeps their total within 15 digits, so sums are exact. */
export function calculateTotals(entries: LedgerEntry[]): LedgerTotals {
  const sumType = (type: LedgerEntry['type']) =>
    sumBy(entries, entry => (isConfirmed(entry) && entry.type === type ? entry.amountMinor : 0));
  const incomeMinor = sumType('income');
  const expenseMinor = sumType('expense');
  return {incomeMinor, expenseMinor, balanceMinor: incomeMinor - expenseMinor};
}

/** Returns the totals of the monthCount months that end with the month of today, oldest first. */
export function calculateMonthlyTotals(
  entries: LedgerEntry[],
  today: string,
  monthCount: number,
): MonthlyTotals[] {
  const entriesByMonth = groupBy(entries, getEntryMonth);
  return times(monthCount, index => {
    const month = moment(today)
      .subtract(monthCount - 1 - index, 'months')
      .format('YYYY-MM');
    return {month, ...calculateTotals(entriesByMonth[month] ?? [])};
  });
}

/** Returns the totals of each member with a confirmed entry. A share counts for its payee only. */
export function calculateMemberTotals(entries: LedgerEntry[]): MemberTotals[] {
  const entriesByUserId = groupBy(
    entries.filter(isConfirmed),
    entry => entry.payeeId ?? entry.payerId,
  );
  return Object.entries(entriesByUserId).map(([userId, memberEntries]) => {
    const {incomeMinor, expenseMinor} = calculateTotals(memberEntries);
    const receivedMinor = sumBy(memberEntries, entry => (entry.payeeId ? entry.amountMinor : 0));
    return {
      userId,
      handedInMinor: incomeMinor,
      paidMinor: expenseMinor - receivedMinor,
      receivedMinor,
    };
  });
}

/** Divides feeMinor into payeeCount equal shares, as the server does. payeeCount is at least 1. */
export function splitFee(feeMinor: number, payeeCount: number) {
  const remainderMinor = feeMinor % payeeCount;
  return {shareMinor: (feeMinor - remainderMinor) / payeeCount, remainderMinor};
}
