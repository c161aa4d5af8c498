import {sortBy} from 'lodash';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Avatar, Divider, flexStyles, ListSheet, Row, Text} from '../../components';
import {FigureGroup} from '../../components/kitty/FigureGroup';
import {selectKittyEntries} from '../../core/kitty/kittySelectors';
import {calculateMemberTotals} from '../../domain/kitty';
import type {MemberTotals} from '../../domain/kitty';
import {useAppSelector, useMemberNames, useMoneyFormats} from '../../hooks';

export function MemberTotalsSheet(props: {isOpen: boolean; onClose(): void}) {
  const {t} = useTranslation();
  const {getFullName} = useMemberNames();
  const entries = useAppSelector(selectKittyEntries);
  const memberTotals = useMemo(
    () => sortBy(calculateMemberTotals(entries), totals => getFullName(totals.userId)),
    [entries, getFullName],
  );
  return (
    <ListSheet
      {...props}
      title={t('kitty.totals.title')}
      items={memberTotals}
      getKey={totals => totals.userId}
      renderItem={(totals, index) => (
        <View style={styles.inset}>
          {index > 0 && <Divider />}
          <MemberTotalsRow totals={totals} />
        </View>
      )}
      header={
        memberTotals.length === 0 && (
          <Text color="textMuted" style={styles.inset}>
            {t('kitty.totals.empty')}
          </Text>
        )
      }
    />
  );
}

function MemberTotalsRow({totals}: {totals: MemberTotals}) {
  const {t} = useTranslation();
  const {formatMoney} = useMoneyFormats();
  const {getFullName} = useMemberNames();
  return (
    <View style={styles.member}>
      <Row>
        <Avatar userId={totals.userId} size={28} />
        <Text variant="item" style={flexStyles.fill}>
          {getFullName(totals.userId)}
        </Text>
      </Row>
      <FigureGroup
        figures={[
          {label: t('kitty.totals.handedIn'), value: formatMoney(totals.handedInMinor)},
          {label: t('kitty.totals.paid'), value: formatMoney(totals.paidMinor)},
          {label: t('kitty.totals.received'), value: formatMoney(totals.receivedMinor)},
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  inset: {paddingHorizontal: 8},
  member: {gap: 8, paddingVertical: 10},
});
