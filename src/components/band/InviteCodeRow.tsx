import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {selectIsOffline} from '../../core/connection/connectionSlice';
import {useAppSelector} from '../../hooks';
import type {InviteCode} from '../../hooks';
import {Button} from '../controls/Button';
import {Text} from '../display/Text';
import {Row} from '../layout/Row';

export function InviteCodeRow({inviteCode, shareInviteCode}: InviteCode) {
  const {t} = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  return (
    <Row isWrapping style={styles.row}>
      <View style={styles.texts}>
        <Text variant="caption" color="textMuted">
          {t('band.inviteCode')}
        </Text>
        {!inviteCode && isOffline ? (
          <Text color="textMuted">{t('band.inviteOffline')}</Text>
        ) : (
          <Text variant="title" selectable style={styles.code}>
            {inviteCode ?? '···· ····'}
          </Text>
        )}
      </View>
      <Button
        variant="tonal"
        size="small"
        icon="account-plus-outline"
        label={t('band.invite')}
        isDisabled={!inviteCode && isOffline}
        onPress={shareInviteCode}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {paddingVertical: 12},
  texts: {flexGrow: 1, flexShrink: 1},
  code: {letterSpacing: 2},
});
