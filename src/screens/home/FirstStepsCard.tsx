import {useNavigation} from '@react-navigation/native';
import {compact, isEmpty} from 'lodash';
import {useTranslation} from 'react-i18next';
import {IconTile, ListRow, RowCard, SectionHeader} from '../../components';
import type {IconName} from '../../components';
import {selectActiveMembers, selectIsAdmin} from '../../core/bands/bandSelectors';
import {selectChannels} from '../../core/chat/chatSelectors';
import {selectTable} from '../../core/resources/resourceSelectors';
import {selectUser} from '../../core/session/sessionSlice';
import type {RootState} from '../../core/types';
import {DAY_MS} from '../../domain/timeUnits';
import {useAppSelector, useNow, useRecord} from '../../hooks';

/** The steps are optional, so they go after this time in the band even when undone. */
const GUIDANCE_DURATION_MS = 30 * DAY_MS;

interface Step {
  name: 'invite' | 'sayHello' | 'addSongs' | 'addGig' | 'addInstruments';
  icon: IconName;
  isDone: boolean;
  onPress(): void;
}

const selectDefaultChannel = (state: RootState) =>
  selectChannels(state).find(channel => channel.isDefault);

/** Returns no step once the band has members, songs and an event. */
function useBandSteps(): Step[] {
  const navigation = useNavigation();
  const isAdmin = useAppSelector(selectIsAdmin);
  const defaultChannel = useAppSelector(selectDefaultChannel);
  const hasBandmates = useAppSelector(state => selectActiveMembers(state).length > 1);
  const hasSongs = !isEmpty(useAppSelector(state => selectTable(state, 'songs')));
  const hasEvents = !isEmpty(useAppSelector(state => selectTable(state, 'events')));
  if (!defaultChannel || (hasBandmates && hasSongs && hasEvents)) {
    return [];
  }
  return compact<Step>([
    isAdmin && {
      name: 'invite',
      icon: 'account-plus-outline',
      isDone: hasBandmates,
      onPress: () => navigation.navigate('Members'),
    },
    {
      name: 'sayHello',
      icon: 'pound',
      isDone: defaultChannel.lastMessageVersion > 0,
      onPress: () => navigation.navigate('Conversation', {channelId: defaultChannel.id}),
    },
    {
      name: 'addSongs',
      icon: 'music-note-plus',
      isDone: hasSongs,
      onPress: () => navigation.navigate('Tabs', {screen: 'Songs'}),
    },
    {
      name: 'addGig',
      icon: 'calendar-plus',
      isDone: hasEvents,
      onPress: () => navigation.navigate('EventEditor'),
    },
  ]);
}

/** Guides a new band, and a new member of any band. */
export function FirstStepsCard() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const nowMs = useNow();
  const user = useAppSelector(selectUser);
  const member = useRecord('members', user?.id);
  const channelName = useAppSelector(state => selectDefaultChannel(state)?.name);
  const steps: Step[] = [
    ...useBandSteps(),
    {
      name: 'addInstruments',
      icon: 'account-music-outline',
      isDone: !isEmpty(user?.instruments),
      onPress: () => navigation.navigate('EditProfile'),
    },
  ];
  const doneCount = steps.filter(step => step.isDone).length;
  const isNewMember = member && nowMs - Date.parse(member.joinedAt) < GUIDANCE_DURATION_MS;
  if (!isNewMember || doneCount === steps.length) {
    return null;
  }
  return (
    <>
      <SectionHeader
        title={t('home.firstSteps')}
        detail={
          steps.length > 1 ? t('home.progress', {count: doneCount, total: steps.length}) : undefined
        }
      />
      <RowCard>
        {steps.map(({name, icon, isDone, onPress}) => {
          const title = t(`home.${name}`, {name: channelName});
          return (
            <ListRow
              key={name}
              title={title}
              titleColor={isDone ? 'textMuted' : 'text'}
              subtitle={isDone ? t('common.done') : t(`home.${name}Hint`)}
              leading={
                <IconTile icon={isDone ? 'check' : icon} tone={isDone ? 'success' : 'primary'} />
              }
              hasChevron
              onPress={onPress}
            />
          );
        })}
      </RowCard>
    </>
  );
}
