import {useField} from 'formik';
import {xor} from 'lodash';
import {useTranslation} from 'react-i18next';
import {Avatar, CheckMark, Field, ListRow, RowCard} from '../../components';
import {ListPreview} from '../../components/lists/ListPreview';
import {selectActiveMembers} from '../../core/bands/bandSelectors';
import {useAppSelector} from '../../hooks';

/** Edits the form's payeeIds. */
export function PayeesField({hint}: {hint?: string}) {
  const {t} = useTranslation();
  const members = useAppSelector(selectActiveMembers);
  const [{value: payeeIds}, {error}, {setValue}] = useField<string[]>('payeeIds');
  const label = t('kitty.split.payees', {count: payeeIds.length, total: members.length});
  return (
    <Field label={label} hint={hint} error={error}>
      <RowCard>
        <ListPreview
          title={label}
          items={members}
          getKey={member => member.userId}
          renderItem={({userId, displayName}) => (
            <ListRow
              role="checkbox"
              aria-checked={payeeIds.includes(userId)}
              title={displayName}
              leading={<Avatar userId={userId} size={32} />}
              trailing={<CheckMark isChecked={payeeIds.includes(userId)} />}
              onPress={() => setValue(xor(payeeIds, [userId]))}
            />
          )}
        />
      </RowCard>
    </Field>
  );
}
