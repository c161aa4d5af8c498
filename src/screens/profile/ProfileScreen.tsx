import {useNavigation} from '@react-navigation/native';
import moment from 'moment';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  ActionBar,
  Avatar,
  Button,
  Card,
  EmptyState,
  Hero,
  Row,
  Screen,
  ScreenHeader,
  StatusTag,
  Text,
  useIsTextLarge,
} from '../../components';
import {selectActiveBand} from '../../core/bands/bandSelectors';
import {findOrCreateDirectMessage} from '../../core/chat/directMessageThunks';
import {selectUser} from '../../core/session/sessionSlice';
import {useAction, useAppDispatch, useAppSelector, useMemberNames, useRecord} from '../../hooks';
import type {ScreenProps} from '../../navigation/routes';
import type {Member} from '../../services/api';
import {createStyles, radii, sizes} from '../../theme';
import {AdminActions} from './AdminActions';
import {BlockedDatesSection} from './BlockedDatesSection';

const MAX_HEADLINE_LENGTH = 24;
const AVATAR_SIZE = 104;
const RING_WIDTH = 5;
const AVATAR_OVERHANG = AVATAR_SIZE / 2 + RING_WIDTH;

function ProfileCard({member}: {member: Member}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const user = useAppSelector(selectUser);
  // The account has the user's own edits before the band's next sync does.
  const {displayName, instruments, bio} = user?.id === member.userId ? user : member;
  return (
    <Card style={styles.card}>
      <View style={styles.ring}>
        <Avatar userId={member.userId} size={AVATAR_SIZE} />
      </View>
      <View style={styles.names}>
        <Text
          variant={displayName.length > MAX_HEADLINE_LENGTH ? 'title' : 'headline'}
          align="center"
          role="heading"
          maxFontSizeMultiplier={1.5}>
          {displayName}
        </Text>
        <Text variant="caption" color="textMuted" align="center">
          {t('profile.memberSince', {date: moment(member.joinedAt).format('MMMM YYYY')})}
        </Text>
      </View>
      {(member.role === 'admin' || instruments.length > 0) && (
        <Row isWrapping gap={6} style={styles.tags}>
          {member.role === 'admin' && (
            <StatusTag tone="solid" icon="shield-account-outline" label={t('band.admin')} />
          )}
          {instruments.map(instrument => (
            <StatusTag key={instrument} label={instrument} />
          ))}
        </Row>
      )}
      {!!bio && <Text align="center">{bio}</Text>}
    </Card>
  );
}

function MessageButton({userId}: {userId: string}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const {getShortName} = useMemberNames();
  const {runAction, isRunning} = useAction();
  const isTextLarge = useIsTextLarge();
  const label = t('profile.message', {name: getShortName(userId)});

  async function openConversation() {
    const channelId = await dispatch(findOrCreateDirectMessage([userId]));
    navigation.navigate('Conversation', {channelId});
  }

  return (
    <Button
      icon="chat-outline"
      label={isTextLarge ? t('profile.messageShort') : label}
      accessibilityLabel={label}
      isLoading={isRunning}
      onPress={() => runAction(openConversation)}
    />
  );
}

export function ProfileScreen({navigation, route}: ScreenProps<'Profile'>) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {userId} = route.params;
  const band = useAppSelector(selectActiveBand);
  const member = useRecord('members', userId);
  const isOwn = useAppSelector(selectUser)?.id === userId;
  const {getFullName} = useMemberNames();
  const header = <ScreenHeader title={t('profile.title')} subtitle={band?.name} />;

  if (member?.status !== 'active') {
    return (
      <Screen header={header}>
        <EmptyState
          icon="account-off-outline"
          title={t('profile.formerTitle')}
          text={t('profile.formerText', {name: getFullName(userId)})}
        />
      </Screen>
    );
  }
  return (
    <Screen
      isRefreshable
      header={header}
      hero={
        <Hero isFading>
          <View style={styles.avatarSpace} />
        </Hero>
      }
      footer={
        <ActionBar>
          {isOwn ? (
            <Button
              icon="pencil-outline"
              label={t('profile.edit')}
              onPress={() => navigation.navigate('EditProfile')}
            />
          ) : (
            <MessageButton userId={userId} />
          )}
        </ActionBar>
      }>
      <ProfileCard member={member} />
      <BlockedDatesSection userId={userId} isOwn={isOwn} />
      <AdminActions member={member} isOwn={isOwn} />
    </Screen>
  );
}

const useStyles = createStyles(({colors}) => ({
  avatarSpace: {height: AVATAR_OVERHANG - sizes.cardGap + 4},
  card: {alignItems: 'center', gap: 12, paddingTop: 0, paddingBottom: 20},
  ring: {
    marginTop: -AVATAR_OVERHANG,
    marginBottom: -4,
    padding: RING_WIDTH,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  names: {alignSelf: 'stretch'},
  tags: {maxWidth: '100%', justifyContent: 'center'},
}));
