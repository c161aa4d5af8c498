import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button, StatusTag, useIsTextLarge} from '../../../components';
import {useOwnAnswer} from '../../../components/calendar/answers';
import {ReplySheet} from '../../../components/calendar/ReplySheet';
import {hasEnded} from '../../../domain/calendar/eventTime';
import type {Event} from '../../../services/api';
import {AnswerTag} from '../AnswerTag';
import {EventRow} from '../EventRow';

/** Give it the event's ID as its key: it keeps the state of an unsaved reply. */
export function AgendaRow({event, nowMs}: {event: Event; nowMs: number}) {
  const {t} = useTranslation();
  const [answer, setAnswer] = useOwnAnswer(event);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // Beside large text, the Reply button would take the room of the date.
  const isStacked = useIsTextLarge();

  if (event.status === 'cancelled') {
    return (
      <EventRow
        event={event}
        trailing={<StatusTag tone="danger" label={t('calendar.statuses.cancelled')} />}
      />
    );
  }
  const replyButton = !answer && !hasEnded(event, nowMs) && (
    <Button
      variant="tonal"
      size="small"
      label={t('calendar.reply')}
      accessibilityLabel={t('calendar.replyTo', {title: event.title})}
      onPress={() => setIsSheetOpen(true)}
      style={isStacked && styles.stackedButton}
    />
  );
  return (
    <>
      <EventRow
        event={event}
        trailing={answer && <AnswerTag answer={answer} />}
        accessory={!isStacked && replyButton}
      />
      {isStacked && replyButton}
      {replyButton && (
        <ReplySheet
          event={event}
          answer={answer}
          isOpen={isSheetOpen}
          onAnswer={setAnswer}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({stackedButton: {marginBottom: 12}});
