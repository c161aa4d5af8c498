import {difference, mapValues} from 'lodash';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {BottomSheet, Button, CheckMark, Field, flexStyles, Text, Touchable} from '../../components';
import {useMemberNames} from '../../hooks';
import type {Song} from '../../services/api';
import {createStyles, radii} from '../../theme';
import {SONG_FORM_FIELDS, toFormValues} from './songForm';
import type {SongFormField} from './songForm';
import type {SongEditor} from './useSongEditor';

const SIDES = ['mine', 'theirs'] as const;
type Side = (typeof SIDES)[number];

/** Returns the lines of text that otherText lacks, or all of text when it has no others. */
function listDifferingLines(text: string, otherText: string): string {
  return difference(text.split('\n'), otherText.split('\n')).join('\n').trim() || text;
}

/** Offers both versions of each field that differs between the draft and storedSong. */
export function SongConflictSheet({editor, storedSong}: {editor: SongEditor; storedSong: Song}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const name = useMemberNames().getShortName(storedSong.updatedBy);
  const [isOpen, setIsOpen] = useState(true);
  const closingAction = useRef(editor.dismissConflict);
  const versions = {mine: editor.form.values, theirs: toFormValues(storedSong)};
  // A field that the user left alone starts with the other member's value.
  const [choices, setChoices] = useState(() =>
    mapValues(versions.mine, (value, field): Side =>
      value === editor.baseValues[field as SongFormField] ? 'theirs' : 'mine',
    ),
  );

  function closeSheet(action: () => void) {
    closingAction.current = action;
    setIsOpen(false);
  }

  function saveChoices() {
    editor.resolveConflict(
      mapValues(choices, (side, field) => versions[side][field as SongFormField]),
    );
  }

  function renderOption(field: SongFormField, side: Side) {
    const isChosen = choices[field] === side;
    const version = t(`songs.conflict.${side}`, {name});
    const text = listDifferingLines(
      versions[side][field],
      versions[side === 'mine' ? 'theirs' : 'mine'][field],
    );
    return (
      <Touchable
        key={side}
        role="radio"
        aria-checked={isChosen}
        onPress={() => setChoices({...choices, [field]: side})}
        style={[styles.option, isChosen && styles.chosenOption]}>
        <CheckMark isRound isChecked={isChosen} />
        <View style={flexStyles.fill}>
          <Text variant="caption" color="textMuted">
            {version}
          </Text>
          <Text>{text || t('songs.conflict.empty')}</Text>
        </View>
      </Touchable>
    );
  }

  return (
    <BottomSheet
      title={t('songs.conflict.title', {name})}
      isOpen={isOpen}
      onClose={() => closeSheet(editor.dismissConflict)}
      onClosed={() => closingAction.current()}>
      <Text color="textMuted" style={styles.intro}>
        {t('songs.conflict.text')}
      </Text>
      {SONG_FORM_FIELDS.filter(field => versions.mine[field] !== versions.theirs[field]).map(
        field => (
          <Field key={field} label={t(`songs.fields.${field}`)}>
            <View role="radiogroup" aria-label={t(`songs.fields.${field}`)} style={styles.options}>
              {SIDES.map(side => renderOption(field, side))}
            </View>
          </Field>
        ),
      )}
      <Button label={t('songs.conflict.save')} onPress={() => closeSheet(saveChoices)} />
      <Button
        variant="text"
        color="danger"
        label={t('songs.conflict.discard')}
        onPress={() => closeSheet(editor.discardChanges)}
      />
    </BottomSheet>
  );
}

const useStyles = createStyles(({colors}) => ({
  intro: {marginHorizontal: 8},
  options: {gap: 6},
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: radii.banner,
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
  chosenOption: {borderColor: colors.primary},
}));
