import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {Avatar, ListRow} from '../../../components';
import type {Member} from '../../../services/api';
import {createStyles} from '../../../theme';

/** Typing more of a name finds the other members. */
const MAX_SUGGESTION_COUNT = 10;

export function MentionSuggestions({
  members,
  onPick,
}: {
  members: Member[];
  onPick(member: Member): void;
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <ScrollView keyboardShouldPersistTaps="always" style={styles.list}>
      {members.slice(0, MAX_SUGGESTION_COUNT).map(member => (
        <ListRow
          key={member.id}
          aria-label={t('chat.mention', {name: member.displayName})}
          title={member.displayName}
          leading={<Avatar userId={member.id} size={30} />}
          onPress={() => onPick(member)}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = createStyles(({colors}) => ({
  list: {maxHeight: 140, paddingHorizontal: 6, borderBottomWidth: 1, borderColor: colors.outline},
}));
