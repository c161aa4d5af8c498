import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Row, SegmentedControl, Text} from '../../../components';
import {answers, useOwnAnswer} from '../../../components/calendar/answers';
import {selectOwnReply} from '../../../core/calendar/calendarSelectors';
import {selectIsOffline} from '../../../core/connection/connectionSlice';
import {useAppSelector} from '../../../hooks';
import type {Event} from '../../../services/api';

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

const styles = StyleSheet.create({
  note: {marginHorizontal: 4},
  answers: {flexGrow: 1, flexBasis: 240},
});
