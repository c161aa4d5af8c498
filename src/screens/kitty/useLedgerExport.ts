import {utf8fromStringLoose} from '@exodus/bytes/utf8.js';
import {useTranslation} from 'react-i18next';
import {selectKittyEntries} from '../../core/kitty/kittySelectors';
import {selectTable} from '../../core/resources/resourceSelectors';
import {buildLedgerCsv} from '../../domain/kitty';
import type {CsvCell} from '../../domain/kitty';
import {
  useAction,
  useAppSelector,
  useDevice,
  useMemberNames,
  useMoneyFormats,
  useToday,
} from '../../hooks';
import type {KittyEntry} from '../../services/api';

/** Returns a function that opens the share sheet with the ledger as a CSV file. */
export function useLedgerExport(): () => Promise<boolean> {
  const {t} = useTranslation();
  const {sharing} = useDevice();
  const {runAction} = useAction();
  const {currency, locale} = useMoneyFormats();
  const {getFullName} = useMemberNames();
  const today = useToday();
  const entries = useAppSelector(selectKittyEntries);
  const eventsById = useAppSelector(state => selectTable(state, 'events'));

  function buildCsv(): string {
    const columns: [title: string, getCell: (entry: KittyEntry) => CsvCell][] = [
      [t('kitty.date'), entry => entry.date],
      [t('kitty.description'), entry => entry.description],
      [t('kitty.in'), entry => (entry.type === 'income' ? entry.amountMinor : '')],
      [t('kitty.out'), entry => (entry.type === 'expense' ? entry.amountMinor : '')],
      [t('kitty.export.currency'), () => currency],
      [t('kitty.export.status'), entry => t(`kitty.status.${entry.status}`)],
      [t('kitty.export.payer'), entry => getFullName(entry.payerId)],
      [t('kitty.paidTo'), entry => (entry.payeeId ? getFullName(entry.payeeId) : '')],
      [
        t('kitty.gig'),
        ({eventId}) => (eventId ? (eventsById[eventId]?.title ?? t('kitty.removedGig')) : ''),
      ],
    ];
    const rows = entries.map(entry => columns.map(([, getCell]) => getCell(entry)));
    return buildLedgerCsv([columns.map(([title]) => title), ...rows], currency, locale);
  }

  return () =>
    runAction(() =>
      sharing.shareBytes({
        name: t('kitty.export.fileName', {date: today}),
        mime: 'text/csv',
        bytes: utf8fromStringLoose(buildCsv()),
      }),
    );
}
