import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {CheckMark, Field, ListRow, SearchField} from '../../components';
import type {BandWithoutOtherAdmin} from '../../core/account/accountSelectors';
import {createTextMatcher} from '../../domain/searchText';

const MAX_ROW_COUNT = 5;

interface SuccessorFieldProps extends BandWithoutOtherAdmin {
  successorId: string | undefined;
  onChange(userId: string): void;
}

/** Lists the first candidates and the chosen one. A search reaches the others. */
export function SuccessorField({band, candidates, successorId, onChange}: SuccessorFieldProps) {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  const matchesQuery = createTextMatcher(query);
  const matches = candidates
    .filter(({displayName}) => matchesQuery(displayName))
    .slice(0, MAX_ROW_COUNT);
  const shownCandidates = candidates.filter(
    candidate => matches.includes(candidate) || candidate.userId === successorId,
  );
  const label = t('settings.successorLabel', {name: band.name});
  return (
    <Field label={label} hint={matches.length === 0 ? t('settings.successorNoMatch') : undefined}>
      {candidates.length > MAX_ROW_COUNT && (
        <SearchField
          placeholder={t('settings.successorSearch', {count: candidates.length})}
          value={query}
          onChangeText={setQuery}
        />
      )}
      <View role="radiogroup" aria-label={label} style={styles.rows}>
        {shownCandidates.map(({userId, displayName}) => (
          <ListRow
            key={userId}
            role="radio"
            aria-checked={userId === successorId}
            title={displayName}
            leading={<CheckMark isRound isChecked={userId === successorId} />}
            onPress={() => onChange(userId)}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({rows: {marginHorizontal: 8}});
