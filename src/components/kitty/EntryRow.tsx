import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {FailedItemFrame, IconTile, ListRow, MAX_FONT_SCALE, Text, useIsTextLarge} from '..';
import type {IconName, Tone} from '..';
import type {LedgerRow} from '../../core/kitty/kittySelectors';
import {useDateFormats, useMemberNames} from '../../hooks';
import {isLongAmount, MAX_LONG_AMOUNT_SCALE} from './amountLength';
import {useEntryAmountFormat} from './useEntryAmountFormat';

const tiles = {
  income: {icon: 'arrow-bottom-left', tone: 'success'},
  expense: {icon: 'arrow-top-right', tone: 'neutral'},
  pending: {icon: 'clock-outline', tone: 'warning'},
  rejected: {icon: 'close', tone: 'danger'},
  failed: {icon: 'alert-circle-outline', tone: 'danger'},
} satisfies Record<string, {icon: IconName; tone: Tone}>;

function getAppearance({type, status, outboxItem}: LedgerRow): keyof typeof tiles {
  if (outboxItem?.sendState === 'failed') {
    return 'failed';
  }
  return status === 'confirmed' ? type : status;
}

export function EntryRow({row, onPress}: {row: LedgerRow; onPress?(): void}) {
  const {t} = useTranslation();
  const formatEntryAmount = useEntryAmountFormat();
  const {formatDate} = useDateFormats();
  const {getShortName} = useMemberNames();
  const appearance = getAppearance(row);
  const isRejected = appearance === 'rejected';
  const amountText = formatEntryAmount(row);
  const isLong = isLongAmount(amountText);
  const isStacked = useIsTextLarge() || isLong || row.outboxItem?.sendState === 'pending';
  const person = row.payeeId
    ? t('kitty.shareFor', {name: getShortName(row.payeeId)})
    : getShortName(row.payerId);

  return (
    <FailedItemFrame item={row.outboxItem}>
      <ListRow
        title={row.description}
        titleColor={isRejected ? 'textMuted' : 'text'}
        subtitle={`${person} · ${formatDate(row.date)}`}
        leading={<IconTile {...tiles[appearance]} />}
        onPress={onPress}
        trailing={
          <View style={isStacked ? styles.stackedAmount : styles.amount}>
            <Text
              variant="subtitle"
              maxFontSizeMultiplier={isLong ? MAX_LONG_AMOUNT_SCALE : MAX_FONT_SCALE}
              color={appearance === 'income' ? 'success' : 'text'}
              style={[styles.text, isRejected && styles.struck]}>
              {amountText}
            </Text>
            {(appearance === 'pending' || isRejected) && (
              <Text
                variant="caption"
                weight="medium"
                color={isRejected ? 'danger' : 'warning'}
                style={styles.text}>
                {row.outboxItem ? t('kitty.pendingUnsent') : t(`kitty.status.${row.status}`)}
              </Text>
            )}
          </View>
        }
      />
    </FailedItemFrame>
  );
}

const styles = StyleSheet.create({
  amount: {maxWidth: '100%', marginLeft: 'auto', alignItems: 'flex-end'},
  stackedAmount: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
  },
  text: {flexShrink: 1},
  struck: {textDecorationLine: 'line-through'},
});
