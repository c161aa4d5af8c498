import {useRef} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../display/Icon';
import type {IconName} from '../display/Icon';
import {BottomSheet} from './BottomSheet';
import {ListRow} from './ListRow';

export interface SheetAction {
  label: string;
  icon: IconName;
  hint?: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
  isSelected?: boolean;
  /** Runs after the sheet has closed, so it may open another. */
  onPress(): unknown;
}

interface ActionSheetProps {
  title: string;
  isOpen: boolean;
  onClose(): void;
  /** A false entry is left out. */
  actions: (SheetAction | false)[];
  /** Content above the actions. */
  children?: ReactNode;
}

export function ActionSheet({title, isOpen, onClose, actions, children}: ActionSheetProps) {
  const chosenAction = useRef<SheetAction>(null);

  function runChosenAction() {
    const action = chosenAction.current;
    chosenAction.current = null;
    action?.onPress();
  }

  return (
    <BottomSheet title={title} isOpen={isOpen} onClose={onClose} onClosed={runChosenAction}>
      {children}
      <View style={styles.actions}>
        {actions
          .filter(action => action !== false)
          .map(action => (
            <ListRow
              key={action.label}
              title={action.label}
              subtitle={action.hint}
              titleColor={action.isDestructive ? 'danger' : 'text'}
              leading={
                <Icon name={action.icon} color={action.isDestructive ? 'danger' : 'textMuted'} />
              }
              trailing={action.isSelected && <Icon name="check" color="primary" />}
              aria-selected={action.isSelected}
              disabled={action.isDisabled}
              onPress={() => {
                chosenAction.current = action;
                onClose();
              }}
            />
          ))}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({actions: {paddingHorizontal: 8}});
