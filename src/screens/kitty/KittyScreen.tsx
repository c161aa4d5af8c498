import {groupBy, partition} from 'lodash';
import moment from 'moment';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionSheet, EmptyState, ListScreen, ScreenHeader} from '../../components';
import type {ListSection} from '../../components';
import {EntryRow} from '../../components/kitty/EntryRow';
import {selectActiveBand, selectIsAdmin} from '../../core/bands/bandSelectors';
import {selectFailedWithdrawal, selectLedgerRows} from '../../core/kitty/kittySelectors';
import type {LedgerRow} from '../../core/kitty/kittySelectors';
import {calculateTotals, getEntryMonth, isConfirmed} from '../../domain/kitty';
import {useAppSelector, useMoneyFormats} from '../../hooks';
import type {ScreenProps} from '../../navigation/routes';
import {BalanceHero} from './BalanceHero';
import {EntrySheet} from './EntrySheet';
import {MemberTotalsSheet} from './MemberTotalsSheet';
import {MonthlyChart} from './MonthlyChart';
import {ReviewButtons} from './ReviewButtons';
import {useLedgerExport} from './useLedgerExport';
import {WithdrawalFailureBanner} from './WithdrawalFailureBanner';

/** Returns the pending rows, and then one section per month with its net amount. */
function buildSections(
  rows: LedgerRow[],
  formatNet: (amountMinor: number) => string,
): ListSection<LedgerRow>[] {
  const [pendingRows, reviewedRows] = partition(rows, row => row.status === 'pending');
  const monthSections = Object.entries(groupBy(reviewedRows, getEntryMonth)).map(
    ([month, items]) => ({
      title: moment(month, 'YYYY-MM').format('MMMM YYYY'),
      detail: formatNet(calculateTotals(items).balanceMinor),
      items,
    }),
  );
  return [{items: pendingRows}, ...monthSections];
}

export function KittyScreen({navigation}: ScreenProps<'Kitty'>) {
  const {t} = useTranslation();
  const {formatSignedMoney} = useMoneyFormats();
  const exportLedger = useLedgerExport();
  const bandName = useAppSelector(selectActiveBand)?.name;
  const isAdmin = useAppSelector(selectIsAdmin);
  const rows = useAppSelector(selectLedgerRows);
  const failedWithdrawal = useAppSelector(selectFailedWithdrawal);
  const hasChart = rows.some(isConfirmed);
  const sections = useMemo(() => buildSections(rows, formatSignedMoney), [rows, formatSignedMoney]);
  const [openSheet, setOpenSheet] = useState<'menu' | 'totals' | 'entry'>();
  const [entryId, setEntryId] = useState<string>();
  const closeSheet = () => setOpenSheet(undefined);
  const openEditor = () => navigation.navigate('KittyEntryEditor');

  function openEntry(row: LedgerRow) {
    setEntryId(row.id);
    setOpenSheet('entry');
  }

  return (
    <>
      <ListScreen
        isRefreshable
        offlineText={t('kitty.offlineText')}
        header={
          <ScreenHeader
            title={t('kitty.title')}
            subtitle={bandName}
            actions={[
              {
                icon: 'dots-vertical',
                label: t('common.moreOptions'),
                onPress: () => setOpenSheet('menu'),
              },
            ]}
          />
        }
        hero={<BalanceHero onAdd={openEditor} />}
        listHeader={
          (failedWithdrawal || hasChart) && (
            <>
              {failedWithdrawal && <WithdrawalFailureBanner item={failedWithdrawal} />}
              {hasChart && <MonthlyChart />}
            </>
          )
        }
        sections={sections}
        renderItem={row => (
          <>
            <EntryRow
              row={row}
              onPress={row.outboxItem?.sendState === 'failed' ? undefined : () => openEntry(row)}
            />
            {isAdmin && row.status === 'pending' && !row.outboxItem && (
              <ReviewButtons key={row.id} entry={row} />
            )}
          </>
        )}
        emptyState={
          <EmptyState
            icon="wallet-outline"
            title={t('kitty.emptyTitle')}
            text={t('kitty.emptyText')}
            action={{icon: 'plus', label: t('kitty.emptyAction'), onPress: openEditor}}
          />
        }
      />
      <ActionSheet
        title={t('kitty.title')}
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
        actions={[
          isAdmin && {
            icon: 'call-split',
            label: t('kitty.split.title'),
            hint: t('kitty.split.hint'),
            onPress: () => navigation.navigate('FeeSplit'),
          },
          {
            icon: 'account-group-outline',
            label: t('kitty.totals.title'),
            hint: t('kitty.totals.hint'),
            onPress: () => setOpenSheet('totals'),
          },
          {
            icon: 'table-arrow-right',
            label: t('kitty.export.action'),
            hint: t('kitty.export.hint'),
            onPress: exportLedger,
          },
        ]}
      />
      <MemberTotalsSheet isOpen={openSheet === 'totals'} onClose={closeSheet} />
      <EntrySheet
        entry={rows.find(row => row.id === entryId)}
        isOpen={openSheet === 'entry'}
        onClose={closeSheet}
      />
    </>
  );
}
