import {useTranslation} from 'react-i18next';
import {
  Button,
  Card,
  ErrorState,
  flexStyles,
  IconTile,
  Row,
  Screen,
  ScreenHeader,
  SectionHeader,
  Skeleton,
  Text,
} from '../../../components';
import {selectIsOffline} from '../../../core/connection/connectionSlice';
import {showToast, useAction, useAppSelector, useConfirm, useDevice} from '../../../hooks';
import {getErrorText} from '../../../locales/i18n';
import {createStyles, radii} from '../../../theme';
import {DeviceSyncCard} from './DeviceSync';
import {useSubscription} from './useSubscription';

export function CalendarSyncScreen() {
  const {t} = useTranslation();
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('calendar.deviceSync.title')}
          subtitle={t('calendar.deviceSync.subtitle')}
        />
      }
      offlineText={t('calendar.subscription.offlineText')}>
      <SectionHeader title={t('calendar.subscription.phoneSection')} />
      <DeviceSyncCard />
      <SectionHeader title={t('calendar.subscription.section')} />
      <SubscriptionCard />
    </Screen>
  );
}

function SubscriptionCard() {
  const {t} = useTranslation();
  const styles = useStyles();
  const confirm = useConfirm();
  const {clipboard, sharing} = useDevice();
  const {runAction, isRunning} = useAction();
  const isOffline = useAppSelector(selectIsOffline);
  const {isLoaded, feedUrl, loadError, loadSubscription, createLink, revokeLink} =
    useSubscription();

  if (!isLoaded) {
    return loadError ? (
      <ErrorState
        title={t('calendar.subscription.loadError')}
        text={getErrorText(loadError)}
        onRetry={loadSubscription}
      />
    ) : (
      <Skeleton rowCounts={[2]} />
    );
  }

  function copyLink(url: string) {
    clipboard.copyText(url);
    showToast(t('common.copied'));
  }

  async function confirmRevocation() {
    if (
      await confirm({
        title: t('calendar.subscription.revokeTitle'),
        text: t('calendar.subscription.revokeText'),
        confirmLabel: t('calendar.subscription.revoke'),
      })
    ) {
      await runAction(revokeLink);
    }
  }

  return (
    <Card style={styles.card}>
      <Row gap={12}>
        <IconTile icon="link-variant" />
        <Text variant="subtitle" style={flexStyles.fill}>
          {t('calendar.subscription.title')}
        </Text>
      </Row>
      <Text color="textMuted">{t('calendar.subscription.text')}</Text>
      {feedUrl ? (
        <>
          <Text variant="caption" selectable style={styles.link}>
            {feedUrl}
          </Text>
          <Row>
            <Button
              size="small"
              icon="content-copy"
              label={t('calendar.subscription.copy')}
              onPress={() => copyLink(feedUrl)}
              style={flexStyles.fill}
            />
            <Button
              size="small"
              variant="tonal"
              icon="share-variant-outline"
              label={t('common.share')}
              onPress={() => runAction(() => sharing.shareText(feedUrl))}
              style={flexStyles.fill}
            />
          </Row>
          <Button
            size="small"
            variant="text"
            color="danger"
            label={t('calendar.subscription.revoke')}
            isDisabled={isOffline || isRunning}
            onPress={confirmRevocation}
          />
        </>
      ) : (
        <Button
          variant="tonal"
          label={t('calendar.subscription.create')}
          isLoading={isRunning}
          isDisabled={isOffline}
          onPress={() => runAction(createLink)}
        />
      )}
    </Card>
  );
}

const useStyles = createStyles(({colors}) => ({
  card: {gap: 12},
  link: {padding: 12, borderRadius: radii.banner, backgroundColor: colors.surfaceVariant},
}));
