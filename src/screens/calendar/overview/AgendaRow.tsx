import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, StatusTag} from '../../../components';
import {useOwnAnswer} from '../../../components/calendar/answers';
import {ReplySheet} from '../../../components/calendar/ReplySheet';
import {hasEnded} from '../../../domain/calendar/eventTime';
import type {Event} from '../../../services/api';
import {AnswerTag, EventRow} from '../EventRow';

/** Give it the event's ID as its key: it keeps the state of an unsaved reply. */
export function AgendaRow({event, nowMs}: {event: Event; nowMs: number}) {
  const {t} = useTranslation();
  const [answer, setAnswer] = useOwnAnswer(event);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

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
    />
  );
  return (
    <>
      <EventRow
        event={event}
        trailing={answer && <AnswerTag answer={answer} />}
        accessory={replyButton}
      />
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
