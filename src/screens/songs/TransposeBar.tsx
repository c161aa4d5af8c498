import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ActionBar, Button, Row, Stepper, Text} from '../../components';
import {songViewOptionsChanged} from '../../core/songs/songViewsSlice';
import {SEMITONE_COUNT} from '../../domain/chords';
import {useAppDispatch, useAppSelector} from '../../hooks';
import type {PersonalKey} from './usePersonalKey';

export function TransposeBar({personalKey}: {personalKey: PersonalKey}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const areChordsHidden = useAppSelector(state => state.songViews.areChordsHidden);
  const {semitoneCount, capoFret, writtenKey, soundingKey, shapeKey, changeView} = personalKey;

  if (areChordsHidden) {
    return (
      <ActionBar>
        <Button
          variant="tonal"
          icon="guitar-pick-outline"
          label={t('songs.view.showChords')}
          onPress={() => dispatch(songViewOptionsChanged({areChordsHidden: false}))}
        />
      </ActionBar>
    );
  }
  const offset = `${semitoneCount > 0 ? '+' : '−'}${Math.abs(semitoneCount)}`;
  return (
    <ActionBar>
      <Row isWrapping>
        <View style={styles.texts}>
          <Text variant="subtitle" maxFontSizeMultiplier={1.4}>
            {t('songs.view.transpose')}
          </Text>
          <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.4}>
            {semitoneCount === 0
              ? t('songs.view.transposeHint')
              : t('songs.view.transposed', {offset, key: writtenKey})}
          </Text>
          {capoFret > 0 && (
            <Text variant="caption" weight="semiBold" color="chord" maxFontSizeMultiplier={1.4}>
              {t('songs.view.capoShapes', {fret: capoFret, key: shapeKey})}
            </Text>
          )}
        </View>
        <Stepper
          label={t('songs.fields.key')}
          valueText={soundingKey}
          onStep={direction =>
            changeView({semitoneCount: (semitoneCount + direction) % SEMITONE_COUNT})
          }
        />
      </Row>
    </ActionBar>
  );
}

const styles = StyleSheet.create({texts: {flex: 1, minWidth: 110, paddingLeft: 8}});
