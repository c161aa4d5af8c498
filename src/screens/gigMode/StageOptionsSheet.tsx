import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {BottomSheet, ListRow, Stepper, Switch, Text} from '../../components';
import {selectOtherLeader} from '../../core/gigMode/gigSelectors';
import {gigDisplayChanged} from '../../core/gigMode/gigSlice';
import {startLeading, stopLeading} from '../../core/gigMode/gigThunks';
import {useAppDispatch, useAppSelector, useMemberNames} from '../../hooks';

const MIN_LYRIC_SIZE = 16;
const MAX_LYRIC_SIZE = 64;
const LYRIC_SIZE_STEP = 4;

interface StageOptionsSheetProps {
  isLeading: boolean;
  isOpen: boolean;
  onClose(): void;
}

export function StageOptionsSheet({isLeading, ...sheetProps}: StageOptionsSheetProps) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {getShortName} = useMemberNames();
  const {lyricSize, areChordsHidden} = useAppSelector(state => state.gig.display);
  const leaderId = useAppSelector(state => selectOtherLeader(state)?.userId);
  const isSocketOpen = useAppSelector(state => state.connection.isSocketOpen);
  const leadHint = leaderId
    ? t('gig.takeOverHint', {name: getShortName(leaderId)})
    : t('gig.leadHint');
  return (
    <BottomSheet title={t('gig.options')} {...sheetProps}>
      <View style={styles.options}>
        <ListRow
          title={t('gig.textSize')}
          accessory={
            <Stepper
              label={t('gig.textSize')}
              valueText={String(lyricSize)}
              canDecrease={lyricSize > MIN_LYRIC_SIZE}
              canIncrease={lyricSize < MAX_LYRIC_SIZE}
              onStep={direction =>
                dispatch(gigDisplayChanged({lyricSize: lyricSize + direction * LYRIC_SIZE_STEP}))
              }
            />
          }
        />
        <ListRow
          title={t('gig.showChords')}
          accessory={
            <Switch
              label={t('gig.showChords')}
              value={!areChordsHidden}
              onChange={areShown => dispatch(gigDisplayChanged({areChordsHidden: !areShown}))}
            />
          }
        />
        <ListRow
          title={t('gig.lead')}
          subtitle={isSocketOpen ? leadHint : t('common.needsConnection')}
          accessory={
            <Switch
              label={t('gig.lead')}
              value={isLeading}
              isDisabled={!isSocketOpen && !isLeading}
              onChange={shouldLead => dispatch(shouldLead ? startLeading() : stopLeading())}
            />
          }
        />
        <Text variant="caption" color="textMuted">
          {t('gig.pedalHint')}
        </Text>
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({options: {gap: 4, paddingHorizontal: 8}});
