import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Avatar, Button, Checkbox, ListRow, RowCard, SectionHeader, Text} from '../../../components';
import {answers} from '../../../components/calendar/answers';
import {useOptimisticValue} from '../../../components/calendar/useOptimisticValue';
import {ListPreview} from '../../../components/lists/ListPreview';
import {useNameList} from '../../../components/lists/nameList';
import {selectCanManage} from '../../../core/bands/bandSelectors';
import {selectReplies} from '../../../core/calendar/calendarSelectors';
import type {MemberReply} from '../../../core/calendar/calendarSelectors';
import {setAttendanceClosed, setAttended} from '../../../core/calendar/eventThunks';
import {selectIsOffline} from '../../../core/connection/connectionSlice';
import {useAction, useAppDispatch, useAppSelector} from '../../../hooks';
import type {Event} from '../../../services/api';
import {AnswerTag} from '../AnswerTag';

interface RepliesSectionProps {
  event: Event;
  hasChecklist: boolean;
}

export function RepliesSection({event, hasChecklist}: RepliesSectionProps) {
  const {t} = useTranslation();
  const formatNames = useNameList();
  const replies = useAppSelector(state => selectReplies(state, event));
  const canManage = useAppSelector(state => selectCanManage(state, event));
  const answerCounts = answers
    .map(answer => ({
      answer: t(`calendar.answers.${answer}`),
      count: replies.filter(reply => reply.answer === answer).length,
    }))
    .filter(({count}) => count > 0)
    .map(values => t('calendar.detail.answerCount', values));
  const unansweredIds = replies.filter(reply => !reply.answer).map(reply => reply.member.userId);
  const attendedText = t('calendar.detail.attendedCount', {
    count: replies.filter(reply => reply.attended).length,
    total: replies.length,
  });
  const isWaiting = !hasChecklist && event.status !== 'cancelled' && unansweredIds.length > 0;
  const waitingText = isWaiting
    ? t('calendar.detail.waitingFor', {names: formatNames(unansweredIds)})
    : undefined;

  return (
    <>
      <SectionHeader
        title={answerCounts.join(' · ') || t('calendar.detail.replies')}
        detail={hasChecklist ? attendedText : waitingText}
      />
      <RowCard>
        <ListPreview
          title={hasChecklist ? attendedText : t('calendar.detail.replies')}
          items={replies}
          getKey={reply => reply.member.userId}
          renderItem={reply => (
            <MemberRow
              key={reply.member.userId}
              event={event}
              reply={reply}
              hasChecklist={hasChecklist}
            />
          )}
        />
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
