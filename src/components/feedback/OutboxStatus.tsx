import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {itemRemoved, itemRetried} from '../../core/outbox/outboxSlice';
import type {OutboxItem} from '../../core/outbox/types';
import {useAppDispatch, useConfirm} from '../../hooks';
import {getErrorCodeText} from '../../locales/i18n';
import {Button} from '../controls/Button';
import {Icon} from '../display/Icon';
import {Text} from '../display/Text';

/** Shows "Pending" for a queued item, or "Not sent" with Retry and Delete for a refused one. */
export function OutboxStatus({item}: {item: OutboxItem}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const {id} = item.payload;

  async function confirmAndDelete() {
    const text = getErrorCodeText(item.errorCode);
    if (
      await confirm({title: t('common.deleteUnsentTitle'), text, confirmLabel: t('common.delete')})
    ) {
      dispatch(itemRemoved(id));
    }
  }

  if (item.sendState === 'pending') {
    return (
      <View style={styles.row}>
        <Icon name="clock-outline" size={14} color="textMuted" />
        <Text variant="micro" color="textMuted">
          {t('common.pending')}
        </Text>
      </View>
    );
  }
  return (
    <View style={styles.row}>
      <Icon name="alert-circle" size={14} color="danger" />
      <Text variant="micro" color="danger">
        {t('common.notSent')}
      </Text>
      {/* The entry keeps its currency, so the server would refuse it again. */}
      {item.errorCode !== 'currency_changed' && (
        <Button
          variant="text"
          size="small"
          label={t('common.retry')}
          onPress={() => dispatch(itemRetried(id))}
        />
      )}
      <Button
        variant="text"
        size="small"
        color="textMuted"
        label={t('common.delete')}
        onPress={confirmAndDelete}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 4},
});
