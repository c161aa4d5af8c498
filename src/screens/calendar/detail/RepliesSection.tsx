import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Avatar,
  Button,
  Checkbox,
  ListRow,
  Row,
  RowCard,
  SectionHeader,
  SegmentedControl,
  Text,
} from '../../../components';
import {answers, useOwnAnswer} from '../../../components/calendar/answers';
import {useOptimisticValue} from '../../../components/calendar/useOptimisticValue';
import {selectCanManage} from '../../../core/bands/bandSelectors';
import {selectOwnReply, selectReplies} from '../../../core/calendar/calendarSelectors';
import type {MemberReply} from '../../../core/calendar/calendarSelectors';
import {setAttendanceClosed, setAttended} from '../../../core/calendar/eventThunks';
import {selectIsOffline} from '../../../core/connection/connectionSlice';
import {useAction, useAppDispatch, useAppSelector, useMemberNames} from '../../../hooks';
import type {Event} from '../../../services/api';
import {AnswerTag} from '../EventRow';

export function OwnReply({event}: {event: Event}) {
  const {t} = useTranslation();
  const [answer, setAnswer] = useOwnAnswer(event);
  const isDefault = useAppSelector(state => selectOwnReply(state, event)?.isDefault);
  const isOffline = useAppSelector(selectIsOffline);
  const options = answers.map(value => ({
    value,
    label: t(`calendar.answers.${value}`),
    icon: value === answer ? ('check' as const) : undefined,
  }));
  return (
    <>
      <Row isWrapping>
        <Text variant="overline" color="textMuted" style={styles.note}>
          {t('calendar.detail.yourReply')}
        </Text>
        <View style={styles.answers}>
          <SegmentedControl
            label={t('calendar.detail.yourReply')}
            options={options}
            value={answer}
            onChange={setAnswer}
            isDisabled={isOffline}
          />
        </View>
      </Row>
      {isDefault && (
        <Text variant="caption" color="textMuted" style={styles.note}>
          {t('calendar.detail.ownClash')}
        </Text>
      )}
    </>
  );
}

interface RepliesSectionProps {
  event: Event;
  hasChecklist: boolean;
}

export function RepliesSection({event, hasChecklist}: RepliesSectionProps) {
  const {t} = useTranslation();
  const {getShortNameOrYou} = useMemberNames();
  const replies = useAppSelector(state => selectReplies(state, event));
  const canManage = useAppSelector(state => selectCanManage(state, event));
  const answerCounts = answers
    .map(answer => ({
      answer: t(`calendar.answers.${answer}`),
      count: replies.filter(reply => reply.answer === answer).length,
    }))
    .filter(({count}) => count > 0)
    .map(values => t('calendar.detail.answerCount', values));
  const unansweredNames = replies
    .filter(reply => !reply.answer)
    .map(reply => getShortNameOrYou(reply.member.userId));
  const attendedText = t('calendar.detail.attendedCount', {
    count: replies.filter(reply => reply.attended).length,
    total: replies.length,
  });
  const isWaiting = !hasChecklist && event.status !== 'cancelled' && unansweredNames.length > 0;
  const waitingText = isWaiting
    ? t('calendar.detail.waitingFor', {names: unansweredNames.join(', ')})
    : undefined;

  return (
    <>
      <SectionHeader
        title={answerCounts.join(' · ') || t('calendar.detail.replies')}
        detail={hasChecklist ? attendedText : waitingText}
      />
      <RowCard>
        {replies.map(reply => (
          <MemberRow
            key={reply.member.userId}
            event={event}
            reply={reply}
            hasChecklist={hasChecklist}
          />
        ))}
        {hasChecklist && canManage && <CloseAttendanceButton event={event} />}
      </RowCard>
      {hasChecklist && event.attendanceClosedAt && (
        <Text variant="caption" color="textMuted" align="center">
          {t('calendar.detail.attendanceClosed')}
        </Text>
      )}
    </>
  );
}

function MemberRow({event, reply, hasChecklist}: RepliesSectionProps & {reply: MemberReply}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  const {userId, displayName} = reply.member;
  const [attended, changeAttended] = useOptimisticValue(reply.attended, value =>
    dispatch(setAttended(event, userId, value)),
  );
  const checkbox = hasChecklist && (
    <Checkbox
      label={t('calendar.detail.attended', {name: displayName})}
      value={attended}
      onChange={changeAttended}
      isDisabled={isOffline || !!event.attendanceClosedAt}
    />
  );
  return (
    <View role="listitem">
      <ListRow
        title={displayName}
        subtitle={reply.isDefault ? t('calendar.detail.away') : undefined}
        leading={<Avatar userId={userId} size={32} />}
        trailing={<AnswerTag answer={reply.answer} />}
        accessory={checkbox}
      />
    </View>
  );
}

function CloseAttendanceButton({event}: {event: Event}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  const {runAction, isRunning} = useAction();
  const isClosed = event.attendanceClosedAt !== undefined;
  return (
    <Button
      variant="text"
      size="small"
      label={t(isClosed ? 'calendar.detail.reopenAttendance' : 'calendar.detail.closeAttendance')}
      isLoading={isRunning}
      isDisabled={isOffline}
      onPress={() => runAction(() => dispatch(setAttendanceClosed(event, !isClosed)))}
    />
  );
}

const styles = StyleSheet.create({
  note: {marginHorizontal: 4},
  answers: {flexGrow: 1, flexBasis: 240},
});
