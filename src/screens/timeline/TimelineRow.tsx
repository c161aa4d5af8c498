import {useNavigation} from '@react-navigation/native';
import type {ComponentType} from 'react';
import {useTranslation} from 'react-i18next';
import {AvatarStack, flexStyles, Row, StatusTag, Text} from '../../components';
import {formatTempo} from '../../components/setlists';
import {selectActiveMembers} from '../../core/bands/bandSelectors';
import {selectRsvpsByEventId} from '../../core/calendar/calendarSelectors';
import {listLeadingOptions} from '../../domain/polls';
import {joinDetails} from '../../domain/text';
import {useAppSelector, useMemberNames, useRecord} from '../../hooks';
import type {Poll, TimelineKind} from '../../services/api';
import {createStyles, radii} from '../../theme';
import {TimelineEntry} from './TimelineEntry';
import type {TimelineRowProps} from './TimelineEntry';

function JoinedRow(props: TimelineRowProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const userId = props.item.refId;
  const name = useMemberNames().getFullName(userId);
  const member = useRecord('members', userId);
  return (
    <TimelineEntry
      {...props}
      caption={t('timeline.joined')}
      title={t('timeline.joinedTitle', {name})}
      isRemoved={member?.status !== 'active'}
      onPress={() => navigation.navigate('Profile', {userId})}
      detail={member?.instruments.join(', ')}
    />
  );
}

function GigPlayedRow(props: TimelineRowProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const eventId = props.item.refId;
  const event = useRecord('events', eventId);
  const members = useAppSelector(selectActiveMembers);
  const rsvps = useAppSelector(state => selectRsvpsByEventId(state)[eventId]) ?? [];
  const attendeeIds = rsvps.filter(rsvp => rsvp.attended).map(rsvp => rsvp.userId);
  const count = attendeeIds.length;
  const hasEveryoneAttended =
    count > 2 && members.every(member => attendeeIds.includes(member.userId));
  return (
    <TimelineEntry
      {...props}
      caption={t('timeline.gigPlayed')}
      title={event?.title}
      isRemoved={!event}
      onPress={() => navigation.navigate('EventDetail', {eventId})}>
      {count > 0 && (
        <Row isWrapping style={styles.attendees}>
          <AvatarStack userIds={attendeeIds} ringColor="background" />
          <Text variant="caption" color="textMuted" style={flexStyles.shrink}>
            {hasEveryoneAttended
              ? t('timeline.attendedAll', {count})
              : t('timeline.attended', {count})}
          </Text>
        </Row>
      )}
    </TimelineEntry>
  );
}

function SongAddedRow(props: TimelineRowProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {refId: songId, actorId = '', itemCount} = props.item;
  const song = useRecord('songs', songId);
  const name = useMemberNames().getShortNameOrYou(actorId);
  if (itemCount > 1) {
    return (
      <TimelineEntry
        {...props}
        caption={t('timeline.songsImported', {name})}
        title={t('timeline.songCount', {count: itemCount})}
        isRemoved={false}
        onPress={() => navigation.navigate('Tabs', {screen: 'Songs'}, {pop: true})}
      />
    );
  }
  return (
    <TimelineEntry
      {...props}
      caption={t('timeline.songAdded', {name})}
      title={song?.title}
      isRemoved={!song}
      onPress={() => navigation.navigate('Song', {songId})}
      detail={joinDetails(song?.key, song?.tempo && formatTempo(song.tempo))}
    />
  );
}

function SetlistCreatedRow(props: TimelineRowProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {refId: setlistId, actorId = ''} = props.item;
  const setlist = useRecord('setlists', setlistId);
  const name = useMemberNames().getShortNameOrYou(actorId);
  return (
    <TimelineEntry
      {...props}
      caption={t('timeline.setlistCreated', {name})}
      title={setlist?.name}
      isRemoved={!setlist}
      onPress={() => navigation.navigate('Setlist', {setlistId})}
    />
  );
}

function PollOutcome({poll}: {poll: Poll}) {
  const {t} = useTranslation();
  const leaders = listLeadingOptions(poll);
  const winners = leaders.map(result => result.text);
  if (leaders.length === 0) {
    return <StatusTag tone="neutral" label={t('timeline.noVotes')} />;
  }
  if (winners.length > 1) {
    return <StatusTag tone="neutral" label={t('polls.tie', {options: winners.join(', ')})} />;
  }
  return (
    <StatusTag
      tone="success"
      icon="check"
      label={t('timeline.winner', {
        option: winners[0],
        count: leaders[0].voterIds.length,
        total: poll.voterCount,
      })}
    />
  );
}

function PollClosedRow(props: TimelineRowProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const pollId = props.item.refId;
  const poll = useRecord('polls', pollId);
  return (
    <TimelineEntry
      {...props}
      caption={t('timeline.pollClosed')}
      title={poll?.question}
      isRemoved={!poll}
      onPress={() => navigation.navigate('Poll', {pollId})}>
      {poll && (
        <Row style={styles.outcome}>
          <PollOutcome poll={poll} />
        </Row>
      )}
    </TimelineEntry>
  );
}

const rowsByKind: Record<TimelineKind, ComponentType<TimelineRowProps>> = {
  joined: JoinedRow,
  gig_played: GigPlayedRow,
  song_added: SongAddedRow,
  setlist_created: SetlistCreatedRow,
  poll_closed: PollClosedRow,
};

export function TimelineRow(props: TimelineRowProps) {
  const KindRow = rowsByKind[props.item.kind];
  return <KindRow {...props} />;
}

const useStyles = createStyles(({colors}) => ({
  attendees: {
    marginTop: 8,
    padding: 8,
    borderRadius: radii.banner,
    backgroundColor: colors.background,
  },
  outcome: {marginTop: 6},
}));
