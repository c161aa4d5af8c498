import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button, flexStyles, Row, Text} from '../../components';
import {selectIsOffline} from '../../core/connection/connectionSlice';
import {useAppSelector} from '../../hooks';
import type {KittyEntry} from '../../services/api';
import {useEntryActions} from './useEntryActions';

/** An admin's Reject and Confirm below a pending entry. */
export function ReviewButtons({entry}: {entry: KittyEntry}) {
  const {t} = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  const {confirmEntry, rejectEntry, isRunning} = useEntryActions();
  const {description} = entry;
  const sharedProps = {
    size: 'small',
    isDisabled: isOffline || isRunning,
    style: flexStyles.grow,
  } as const;
  return (
    <Row isWrapping style={styles.row}>
      <Button
        {...sharedProps}
        variant="outlined"
        color="danger"
        label={t('kitty.reject')}
        accessibilityLabel={t('kitty.rejectLabel', {description})}
        onPress={() => rejectEntry(entry)}
      />
      <Button
        {...sharedProps}
        icon="check"
        label={t('kitty.confirm')}
        accessibilityLabel={t('kitty.confirmLabel', {description})}
        onPress={() => confirmEntry(entry)}
      />
      {isOffline && (
        <Text variant="caption" color="textMuted" align="center" style={styles.reason}>
          {t('common.needsConnection')}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {paddingTop: 4, paddingBottom: 12},
  reason: {width: '100%'},
});
