import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {BottomSheet, Button, ListRow, Stepper, Switch} from '../../components';
import {DEFAULT_SONG_VIEW, songViewOptionsChanged} from '../../core/songs/songViewsSlice';
import {useAppDispatch, useAppSelector} from '../../hooks';
import type {PersonalKey} from './usePersonalKey';

const MAX_CAPO_FRET = 11;
const FONT_SIZE_RANGE = {minimum: 12, maximum: 32, step: 2};

interface ReadingOptionsSheetProps {
  personalKey: PersonalKey | null;
  isOpen: boolean;
  onClose(): void;
}

export function ReadingOptionsSheet({personalKey, isOpen, onClose}: ReadingOptionsSheetProps) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {areChordsHidden, fontSize} = useAppSelector(state => state.songViews);
  return (
    <BottomSheet title={t('songs.view.options')} isOpen={isOpen} onClose={onClose}>
      <View style={styles.rows}>
        {personalKey && <CapoRow personalKey={personalKey} />}
        <ListRow
          title={t('songs.view.textSize')}
          accessory={
            <Stepper
              label={t('songs.view.textSize')}
              valueText={String(fontSize)}
              canDecrease={fontSize > FONT_SIZE_RANGE.minimum}
              canIncrease={fontSize < FONT_SIZE_RANGE.maximum}
              onStep={direction =>
                dispatch(
                  songViewOptionsChanged({fontSize: fontSize + direction * FONT_SIZE_RANGE.step}),
                )
              }
            />
          }
        />
        <ListRow
          title={t('songs.view.hideChords')}
          subtitle={t('songs.view.hideChordsHint')}
          accessory={
            <Switch
              label={t('songs.view.hideChords')}
              value={areChordsHidden}
              onChange={value => dispatch(songViewOptionsChanged({areChordsHidden: value}))}
            />
          }
        />
      </View>
      {personalKey && (
        <Button
          variant="neutral"
          label={t('songs.view.reset')}
          isDisabled={personalKey.semitoneCount === 0 && personalKey.capoFret === 0}
          onPress={() => personalKey.changeView(DEFAULT_SONG_VIEW)}
        />
      )}
    </BottomSheet>
  );
}

function CapoRow({personalKey: {capoFret, shapeKey, changeView}}: {personalKey: PersonalKey}) {
  const {t} = useTranslation();
  return (
    <ListRow
      title={t('songs.view.capo')}
      subtitle={
        capoFret > 0
          ? t('songs.view.capoShapes', {fret: capoFret, key: shapeKey})
          : t('songs.view.capoHint')
      }
      accessory={
        <Stepper
          label={t('songs.view.capo')}
          valueText={capoFret > 0 ? String(capoFret) : t('songs.view.noCapo')}
          canDecrease={capoFret > 0}
          canIncrease={capoFret < MAX_CAPO_FRET}
          onStep={direction => changeView({capoFret: capoFret + direction})}
        />
      }
    />
  );
}

const styles = StyleSheet.create({rows: {gap: 4, paddingHorizontal: 8}});
