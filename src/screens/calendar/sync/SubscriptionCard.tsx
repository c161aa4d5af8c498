import {useTranslation} from 'react-i18next';
import {Banner, Button, Card, flexStyles, IconTile, Row, Text} from '../../../components';
import {selectIsOffline} from '../../../core/connection/connectionSlice';
import {showToast, useAction, useAppSelector, useConfirm, useDevice} from '../../../hooks';
import {getErrorText} from '../../../locales/i18n';
import {createStyles, radii} from '../../../theme';
import {useSubscription} from './useSubscription';

export function SubscriptionCard() {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <Row gap={12}>
        <IconTile icon="link-variant" />
        <Text variant="subtitle" style={flexStyles.fill}>
          {t('calendar.subscription.title')}
        </Text>
      </Row>
      <Text color="textMuted">{t('calendar.subscription.text')}</Text>
      <SubscriptionControls />
    </Card>
  );
}

/** The only part of the screen that depends on the server. */
function SubscriptionControls() {
  const {t} = useTranslation();
  const {runAction, isRunning} = useAction();
  const isOffline = useAppSelector(selectIsOffline);
  const {isLoaded, feedUrl, loadError, loadSubscription, createLink, revokeLink} =
    useSubscription();

  if (feedUrl) {
    return <FeedLink feedUrl={feedUrl} onRevoke={revokeLink} />;
  }
  if (isOffline) {
    return (
      <Banner tone="neutral" icon="cloud-off-outline" text={t('calendar.subscription.offline')} />
    );
  }
  if (loadError) {
    return (
      <Banner
        tone="danger"
        icon="alert-circle-outline"
        title={t('calendar.subscription.loadError')}
        text={getErrorText(loadError)}
        action={{label: t('common.tryAgain'), onPress: loadSubscription}}
      />
    );
  }
  return (
    <Button
      variant="tonal"
      label={t(isLoaded ? 'calendar.subscription.create' : 'calendar.subscription.loading')}
      isLoading={isRunning || !isLoaded}
      onPress={() => runAction(createLink)}
    />
  );
}

function FeedLink({feedUrl, onRevoke}: {feedUrl: string; onRevoke(): Promise<void>}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const confirm = useConfirm();
  const {clipboard, sharing} = useDevice();
  const {runAction, isRunning} = useAction();
  const isOffline = useAppSelector(selectIsOffline);

  function copyLink() {
    clipboard.copyText(feedUrl);
    showToast(t('common.copied'));
  }

  async function confirmRevocation() {
    const isConfirmed = await confirm({
      title: t('calendar.subscription.revokeTitle'),
      text: t('calendar.subscription.revokeText'),
      confirmLabel: t('calendar.subscription.revoke'),
    });
    if (isConfirmed) {
      await runAction(onRevoke);
    }
  }

  return (
    <>
      <Text
        variant="caption"
        selectable
        numberOfLines={1}
        ellipsizeMode="middle"
        style={styles.link}>
        {feedUrl}
      </Text>
      <Row isWrapping>
        <Button
          size="small"
          icon="content-copy"
          label={t('calendar.subscription.copy')}
          onPress={copyLink}
          style={flexStyles.grow}
        />
        <Button
          size="small"
          variant="tonal"
          icon="share-variant-outline"
          label={t('common.share')}
          onPress={() => runAction(() => sharing.shareText(feedUrl))}
          style={flexStyles.grow}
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
  );
}

const useStyles = createStyles(({colors}) => ({
  card: {gap: 12},
  link: {padding: 12, borderRadius: radii.banner, backgroundColor: colors.surfaceVariant},
}));
