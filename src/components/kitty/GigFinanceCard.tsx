import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, Card, Divider, flexStyles, Row, SectionHeader, Text} from '..';
import {selectIsAdmin} from '../../core/bands/bandSelectors';
import {selectEventLedgerRows} from '../../core/kitty/kittySelectors';
import {calculateTotals} from '../../domain/kitty';
import {useAppSelector, useMoneyFormats} from '../../hooks';
import {ListPreview} from '../lists/ListPreview';
import {EntryRow} from './EntryRow';
import {FigureGroup} from './FigureGroup';

/** The section of an event's page with the income and costs that name eventId. */
export function GigFinanceCard({eventId}: {eventId: string}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatMoney, formatSignedMoney} = useMoneyFormats();
  const isAdmin = useAppSelector(selectIsAdmin);
  const rows = useAppSelector(state => selectEventLedgerRows(state, eventId));
  const {incomeMinor, expenseMinor, balanceMinor} = calculateTotals(rows);

  return (
    <>
      <SectionHeader title={t('kitty.gigCard.title')} />
      <Card>
        {rows.length === 0 ? (
          <Text color="textMuted">{t('kitty.gigCard.empty')}</Text>
        ) : (
          <>
            <FigureGroup
              figures={[
                {label: t('kitty.income'), value: formatMoney(incomeMinor)},
                {label: t('kitty.gigCard.costs'), value: formatMoney(expenseMinor)},
                {label: t('kitty.gigCard.net'), value: formatSignedMoney(balanceMinor)},
              ]}
            />
            <View>
              <Divider />
              <ListPreview
                title={t('kitty.gigCard.title')}
                items={rows}
                getKey={row => row.id}
                renderItem={row => <EntryRow row={row} />}
              />
            </View>
          </>
        )}
        <Row isWrapping>
          <Button
            variant="tonal"
            size="small"
            icon="plus"
            label={t('kitty.gigCard.add')}
            style={flexStyles.grow}
            onPress={() => navigation.navigate('KittyEntryEditor', {eventId})}
          />
          {isAdmin && (
            <Button
              variant="neutral"
              size="small"
              icon="call-split"
              label={t('kitty.split.title')}
              style={flexStyles.grow}
              onPress={() => navigation.navigate('FeeSplit', {eventId})}
            />
          )}
        </Row>
      </Card>
    </>
  );
}
