import {groupBy, partition} from 'lodash';
import moment from 'moment';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  ActionSheet,
  Button,
  EmptyState,
  Hero,
  ListScreen,
  Row,
  ScreenHeader,
  Text,
} from '../../components';
import type {ListSection} from '../../components';
import {BalanceText} from '../../components/kitty/BalanceText';
import {EntryRow} from '../../components/kitty/EntryRow';
import {selectActiveBand, selectIsAdmin} from '../../core/bands/bandSelectors';
import {selectLedgerRows} from '../../core/kitty/kittySelectors';
import type {LedgerRow} from '../../core/kitty/kittySelectors';
import {calculateTotals, getEntryMonth, isConfirmed} from '../../domain/kitty';
import {useAppSelector, useMoneyFormats} from '../../hooks';
import type {ScreenProps} from '../../navigation/routes';
import {EntrySheet} from './EntrySheet';
import {MemberTotalsSheet} from './MemberTotalsSheet';
import {MonthlyChart} from './MonthlyChart';
import {ReviewButtons} from './ReviewButtons';
import {useLedgerExport} from './useLedgerExport';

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
        hero={
          <Hero>
            <Row isWrapping>
              <View style={styles.balance}>
                <Text variant="overline" color="onGradient">
                  {t('kitty.balance')}
                </Text>
                <BalanceText isOnHero />
              </View>
              <Button
                variant="inverse"
                size="small"
                icon="plus"
                label={t('common.add')}
                onPress={openEditor}
              />
            </Row>
            <Text variant="caption" color="onGradient" style={styles.hint}>
              {t('kitty.balanceHint')}
            </Text>
          </Hero>
        }
        listHeader={rows.some(isConfirmed) && <MonthlyChart />}
        sections={sections}
        renderItem={row =>
          row.outboxItem ? (
            <EntryRow row={row} />
          ) : (
            <>
              <EntryRow row={row} onPress={() => openEntry(row)} />
              {isAdmin && row.status === 'pending' && <ReviewButtons key={row.id} entry={row} />}
            </>
          )
        }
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
      <EntrySheet entryId={entryId} isOpen={openSheet === 'entry'} onClose={closeSheet} />
    </>
  );
}

const styles = StyleSheet.create({
  balance: {flexGrow: 1, flexShrink: 1, paddingHorizontal: 4, paddingTop: 4},
  hint: {marginTop: -10, paddingHorizontal: 4, paddingBottom: 4},
});
