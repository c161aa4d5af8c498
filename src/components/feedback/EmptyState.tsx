import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../controls/Button';
import type {ButtonProps} from '../controls/Button';
import type {IconName} from '../display/Icon';
import {Text} from '../display/Text';
import {SleeveIllustration, StageIllustration} from './Illustration';

interface EmptyStateProps {
  /** The cover of the record sleeve. Without it, the illustration is the stage. */
  icon?: IconName;
  title: string;
  text: string;
  action?: ButtonProps;
  children?: ReactNode;
}

export function EmptyState({icon, title, text, action, children}: EmptyStateProps) {
  return (
    <View style={styles.container}>
      {icon ? <SleeveIllustration icon={icon} /> : <StageIllustration />}
      <Text variant="title" align="center" role="heading" style={styles.title}>
        {title}
      </Text>
      <Text color="textMuted" align="center" style={styles.text}>
        {text}
      </Text>
      {action && <Button {...action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 32,
    gap: 6,
  },
  title: {marginTop: 16},
  text: {maxWidth: 310, marginBottom: 12},
});
