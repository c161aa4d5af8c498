import {useField} from 'formik';
import {sortBy} from 'lodash';
import {useTranslation} from 'react-i18next';
import {SearchableChoiceField} from '../../../components';
import {selectTable} from '../../../core/resources/resourceSelectors';
import {createTextMatcher} from '../../../domain/searchText';
import {useAppSelector} from '../../../hooks';

export function SetlistField() {
  const {t} = useTranslation();
  const [{value}, , {setValue}] = useField<string>('setlistId');
  const setlists = useAppSelector(state => selectTable(state, 'setlists'));
  const noSetlistText = t('calendar.editor.noSetlist');

  function searchChoices(query: string) {
    const choices = sortBy(Object.values(setlists), setlist => setlist.name.toLowerCase()).map(
      ({id, name}) => ({value: id, title: name}),
    );
    const matchesQuery = createTextMatcher(query);
    return [{value: '', title: noSetlistText}, ...choices].filter(({title}) => matchesQuery(title));
  }

  return (
    <SearchableChoiceField
      label={t('calendar.fields.setlistId')}
      icon="playlist-music-outline"
      value={value}
      valueText={setlists[value]?.name}
      placeholder={noSetlistText}
      searchPlaceholder={t('calendar.editor.searchSetlists')}
      searchChoices={searchChoices}
      onChange={setValue}
    />
  );
}
