import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card, flexStyles, Icon, Row, StatusTag, Text, useFontScale} from '../../components';
import {DurationBar, formatMinutes} from '../../components/setlists';
import type {SetlistSummary} from '../../core/setlists/setlistSelectors';
import {joinDetails} from '../../domain/text';
import {useDateFormats} from '../../hooks';
import {formatTotal} from './setlistTexts';
import type {LinkedEvent} from './useLinkedEvents';

/** At normal text size. With less room, the tags move below the text. */
const MIN_TEXT_WIDTH = 150;

interface SetlistCardProps {
  summary: SetlistSummary;
  event: LinkedEvent | undefined;
  onPress(): void;
}

export function SetlistCard({
  summary: {name, outline, hasDraft},
  event,
  onPress,
}: SetlistCardProps) {
  const {t} = useTranslation();
  const {formatDate, formatDateWithWeekday} = useDateFormats();
  const fontScale = useFontScale();
  const {rows, songCount, breakCount} = outline;
  const upcomingDate = event && !event.hasEnded && formatDateWithWeekday(event.date);
  const detail = joinDetails(
    t('setlists.songCount', {count: songCount}),
    rows.length > 0 && formatTotal(outline, formatMinutes),
    event?.hasEnded
      ? t('setlists.playedOn', {date: formatDate(event.date)})
      : breakCount > 0 && t('setlists.breakCount', {count: breakCount}),
  );
  const draftLabel = hasDraft && t('setlists.notSaved');
  return (
    <Card
      onPress={onPress}
      accessibilityLabel={joinDetails(name, detail, upcomingDate, draftLabel)}
      style={styles.card}>
      <Row>
        <Row isWrapping gap={6} style={flexStyles.fill}>
          <View style={[styles.texts, {flexBasis: MIN_TEXT_WIDTH * fontScale}]}>
            <Text variant="subtitle" numberOfLines={Math.round(2 * Math.max(fontScale, 1))}>
              {name}
            </Text>
            <Text variant="caption" color="textMuted">
              {detail}
            </Text>
          </View>
          {!!upcomingDate && <StatusTag label={upcomingDate} />}
          {!!draftLabel && <StatusTag tone="warning" icon="clock-outline" label={draftLabel} />}
        </Row>
        <Icon name="chevron-right" size={20} color="textMuted" />
      </Row>
      {rows.length > 0 && <DurationBar rows={rows} isMuted={!upcomingDate} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 12},
  texts: {flexGrow: 1, flexShrink: 1},
});
