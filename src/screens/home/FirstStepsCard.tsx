import {useNavigation} from '@react-navigation/native';
import {isEmpty} from 'lodash';
import {useTranslation} from 'react-i18next';
import {IconTile, ListRow, RowCard, SectionHeader} from '../../components';
import type {IconName} from '../../components';
import {selectActiveMembers} from '../../core/bands/bandSelectors';
import {selectChannels} from '../../core/chat/chatSelectors';
import {selectTable} from '../../core/resources/resourceSelectors';
import {useAppSelector} from '../../hooks';

interface Step {
  name: 'invite' | 'addSongs' | 'addGig' | 'sayHello';
  icon: IconName;
  isDone: boolean;
  onPress(): void;
}

/** Guides a new band. It goes once the band has members, songs and an event. */
export function FirstStepsCard() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const hasBandmates = useAppSelector(state => selectActiveMembers(state).length > 1);
  const hasSongs = !isEmpty(useAppSelector(state => selectTable(state, 'songs')));
  const hasEvents = !isEmpty(useAppSelector(state => selectTable(state, 'events')));
  const defaultChannel = useAppSelector(state =>
    selectChannels(state).find(channel => channel.isDefault),
  );
  if (!defaultChannel || (hasBandmates && hasSongs && hasEvents)) {
    return null;
  }

  const steps: Step[] = [
    {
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
  ];
  return (
    <>
      <SectionHeader
        title={t('home.firstSteps')}
        detail={t('home.progress', {
          count: steps.filter(step => step.isDone).length,
          total: steps.length,
        })}
      />
      <RowCard>
        {steps.map(({name, icon, isDone, onPress}) => {
          const title = t(`home.${name}`, {name: defaultChannel.name});
          return (
            <ListRow
              key={name}
              title={title}
              subtitle={t(`home.${name}Hint`)}
              aria-label={isDone ? t('home.stepDone', {step: title}) : undefined}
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
