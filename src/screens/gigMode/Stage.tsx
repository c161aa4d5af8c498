import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {flexStyles, IconButton, Row} from '../../components';
import type {GigSession} from '../../core/gigMode/gigSlice';
import {stepGig} from '../../core/gigMode/gigThunks';
import {formatDuration} from '../../domain/duration';
import type {Direction} from '../../domain/gigMode';
import {TYPICAL_SONG_DURATION_SEC} from '../../domain/setlists';
import {showToast, useAppDispatch, useDevice} from '../../hooks';
import type {NavigationKey} from '../../services/device/types';
import {JumpSheet} from './JumpSheet';
import {LeaderPill} from './LeaderPill';
import {NextSongCard} from './NextSongCard';
import {ProgressBar} from './ProgressBar';
import {SongHeading} from './SongHeading';
import {StageChart} from './StageChart';
import {StageOptionsSheet} from './StageOptionsSheet';
import {SwipeView} from './SwipeView';
import {UpdateOffer} from './UpdateOffer';
import {useChartScroll} from './useChartScroll';
import {useStageRows} from './useStageRows';

const MIN_REGULAR_WIDTH = 375;
const MIN_TWO_LINE_TITLE_HEIGHT = 375;

const KEY_DIRECTIONS: Record<NavigationKey, Direction> = {
  PageDown: 1,
  ArrowDown: 1,
  ArrowRight: 1,
  PageUp: -1,
  ArrowUp: -1,
  ArrowLeft: -1,
};

export function Stage({session, onClose}: {session: GigSession; onClose(): void}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {KeyListenerView} = useDevice().keyEvents;
  const {width, height} = useWindowDimensions();
  const {rows, currentIndex, currentRow, nextRow, positionText} = useStageRows(session);
  const pageKey = currentRow.item.id;
  const scrollDurationSec = currentRow.durationSec || TYPICAL_SONG_DURATION_SEC;
  const chartScroll = useChartScroll(pageKey, scrollDurationSec);
  const [openSheet, setOpenSheet] = useState<'jump' | 'options'>();
  const closeSheet = () => setOpenSheet(undefined);
  const changeSong = (direction: Direction) => dispatch(stepGig(direction));
  const isLandscape = width > height;

  function handlePedal(key: NavigationKey) {
    if (!chartScroll.turnPage(KEY_DIRECTIONS[key])) {
      changeSong(KEY_DIRECTIONS[key]);
    }
  }

  function toggleAutoScroll() {
    if (!chartScroll.isAutoScrolling && !currentRow.durationSec) {
      showToast(t('gig.assumedDuration', {duration: formatDuration(scrollDurationSec)}));
    }
    chartScroll.toggleAutoScroll();
  }

  const nextSongCard = <NextSongCard row={nextRow} onPress={() => changeSong(1)} />;

  // Both orientations share one tree, so that turning the phone keeps the scroll position and the beat.
  return (
    <KeyListenerView onKeyPress={handlePedal} style={flexStyles.fill}>
      <SwipeView onSwipe={changeSong} style={isLandscape ? styles.landscape : styles.portrait}>
        <View style={[styles.panel, isLandscape && styles.sidePanel]}>
          <Row gap={6}>
            <IconButton variant="neutral" icon="close" label={t('gig.close')} onPress={onClose} />
            <LeaderPill role={session.role} />
            <IconButton
              variant="neutral"
              icon="format-list-numbered"
              label={t('gig.jump')}
              onPress={() => setOpenSheet('jump')}
            />
            <IconButton
              variant="neutral"
              icon="format-size"
              label={t('gig.options')}
              onPress={() => setOpenSheet('options')}
            />
          </Row>
          <ProgressBar rows={rows} currentIndex={currentIndex} />
          <SongHeading
            row={currentRow}
            positionText={positionText}
            isCompact={isLandscape || width < MIN_REGULAR_WIDTH}
            titleLineCount={height < MIN_TWO_LINE_TITLE_HEIGHT ? 1 : 2}
            isAutoScrolling={chartScroll.isAutoScrolling}
            onToggleAutoScroll={toggleAutoScroll}
          />
          {isLandscape && <View style={styles.sideFooter}>{nextSongCard}</View>}
        </View>
        <View style={styles.chartColumn}>
          <ScrollView
            key={pageKey}
            testID="stage-chart"
            contentContainerStyle={styles.chart}
            {...chartScroll.scrollViewProps}>
            <StageChart row={currentRow} />
          </ScrollView>
          <UpdateOffer />
          {!isLandscape && nextSongCard}
        </View>
      </SwipeView>
      <JumpSheet
        rows={rows}
        currentIndex={currentIndex}
        isOpen={openSheet === 'jump'}
        onClose={closeSheet}
      />
      <StageOptionsSheet
        isLeading={session.role === 'leader'}
        isOpen={openSheet === 'options'}
        onClose={closeSheet}
      />
    </KeyListenerView>
  );
}

const styles = StyleSheet.create({
  portrait: {flex: 1, gap: 12},
  landscape: {flex: 1, flexDirection: 'row', gap: 20},
  panel: {gap: 12},
  sidePanel: {width: '38%', minWidth: 288, gap: 10},
  sideFooter: {flex: 1, justifyContent: 'flex-end'},
  chartColumn: {flex: 1, gap: 8},
  chart: {flexGrow: 1, gap: 12, paddingBottom: 8},
});
