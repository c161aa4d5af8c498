import {sortBy} from 'lodash';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Avatar, BottomSheet, Divider, flexStyles, Row, Text} from '../../components';
import {FigureGroup} from '../../components/kitty/FigureGroup';
import {selectKittyEntries} from '../../core/kitty/kittySelectors';
import {calculateMemberTotals} from '../../domain/kitty';
import {useAppSelector, useMemberNames, useMoneyFormats} from '../../hooks';

export function MemberTotalsSheet(props: {isOpen: boolean; onClose(): void}) {
  const {t} = useTranslation();
  return (
    <BottomSheet title={t('kitty.totals.title')} {...props}>
      <MemberTotalsList />
    </BottomSheet>
  );
}

function MemberTotalsList() {
  const {t} = useTranslation();
  const {formatMoney} = useMoneyFormats();
  const {getFullName} = useMemberNames();
  const entries = useAppSelector(selectKittyEntries);
  const memberTotals = sortBy(calculateMemberTotals(entries), totals => getFullName(totals.userId));
  if (memberTotals.length === 0) {
    return (
      <Text color="textMuted" style={styles.member}>
        {t('kitty.totals.empty')}
      </Text>
    );
  }
  return memberTotals.map(({userId, handedInMinor, paidMinor, receivedMinor}, index) => (
    <View key={userId} style={styles.member}>
      {index > 0 && <Divider />}
      <Row>
        <Avatar userId={userId} size={28} />
        <Text variant="item" style={flexStyles.fill}>
          {getFullName(userId)}
        </Text>
      </Row>
      <FigureGroup
        figures={[
          {label: t('kitty.totals.handedIn'), value: formatMoney(handedInMinor)},
          {label: t('kitty.totals.paid'), value: formatMoney(paidMinor)},
          {label: t('kitty.totals.received'), value: formatMoney(receivedMinor)},
        ]}
      />
    </View>
  ));
}

const styles = StyleSheet.create({member: {gap: 8, paddingHorizontal: 8}});
