import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {AvatarStack, Button, IconButton, Row, Text} from '../../components';
import {answerStyles, useOwnAnswer} from '../../components/calendar/answers';
import {ReplySheet} from '../../components/calendar/ReplySheet';
import {selectReplies} from '../../core/calendar/calendarSelectors';
import {useAppSelector} from '../../hooks';
import type {Event} from '../../services/api';

/** Below this window width, four avatars push the reply button onto a second line. */
const FOUR_AVATAR_MIN_WIDTH = 360;

/** Who is going to event, and the user's own reply. */
export function NextEventReplies({event}: {event: Event}) {
  const {t} = useTranslation();
  const avatarCount = useWindowDimensions().width >= FOUR_AVATAR_MIN_WIDTH ? 4 : 2;
  const [answer, setAnswer] = useOwnAnswer(event);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const goingUserIds = useAppSelector(state => selectReplies(state, event))
    .filter(reply => reply.answer === 'going')
    .map(reply => reply.member.userId);
  const count = goingUserIds.length;

  return (
    <Row isWrapping style={styles.replies}>
      <Row gap={6}>
        {count > 0 && (
          <AvatarStack
            userIds={goingUserIds}
            size={28}
            maxCount={avatarCount}
            ringColor="gradientStart"
          />
        )}
        <Text variant="label" color="onGradient">
          {count > 0 ? t('calendar.hero.goingCount', {count}) : t('calendar.hero.nobodyGoing')}
        </Text>
      </Row>
      {answer ? (
        <Button
          variant="inverse"
          size="small"
          icon={answerStyles[answer].icon}
          label={t(`calendar.hero.answers.${answer}`)}
          onPress={() => setIsSheetOpen(true)}
        />
      ) : (
        <Row gap={6}>
          <Button
            variant="inverse"
            size="small"
            label={t('calendar.hero.accept')}
            onPress={() => setAnswer('going')}
          />
          <IconButton
            variant="translucent"
            icon="chevron-down"
            label={t('calendar.replyTo', {title: event.title})}
            onPress={() => setIsSheetOpen(true)}
          />
        </Row>
      )}
      <ReplySheet
        event={event}
        answer={answer}
        isOpen={isSheetOpen}
        onAnswer={setAnswer}
        onClose={() => setIsSheetOpen(false)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  replies: {justifyContent: 'space-between', paddingLeft: 2, marginTop: 2},
});
