import {xor} from 'lodash';
import {StyleSheet} from 'react-native';
import {CheckMark, flexStyles, RowCard, Text, Touchable} from '../../components';
import type {Poll} from '../../services/api';

interface BallotProps {
  poll: Poll;
  selectedIds: string[];
  isDisabled: boolean;
  onChange(selectedIds: string[]): void;
}

/** The options of poll as radio buttons or checkboxes. Their text is never truncated. */
export function Ballot({poll, selectedIds, isDisabled, onChange}: BallotProps) {
  return (
    <RowCard>
      {poll.options.map(({id, text}) => (
        <Touchable
          key={id}
          role={poll.multi ? 'checkbox' : 'radio'}
          aria-checked={selectedIds.includes(id)}
          disabled={isDisabled}
          onPress={() => onChange(poll.multi ? xor(selectedIds, [id]) : [id])}
          style={styles.option}>
          <CheckMark isChecked={selectedIds.includes(id)} isRound={!poll.multi} />
          <Text variant="item" style={flexStyles.fill}>
            {text}
          </Text>
        </Touchable>
      ))}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  option: {flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 16},
});
