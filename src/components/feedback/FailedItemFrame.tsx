import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {OutboxItem} from '../../core/outbox/types';
import {getErrorCodeText} from '../../locales/i18n';
import {createStyles, radii} from '../../theme';
import {Text} from '../display/Text';
import {OutboxStatus} from './OutboxStatus';

/** Outlines a list row whose item the server refused, and adds the cause, Retry and Delete. */
export function FailedItemFrame({
  item,
  children,
}: {
  item: OutboxItem | undefined;
  children: ReactNode;
}) {
  const styles = useStyles();
  if (item?.sendState !== 'failed') {
    return children;
  }
  return (
    <View style={styles.frame}>
      {children}
      <Text variant="caption" color="textMuted">
        {getErrorCodeText(item.errorCode)}
      </Text>
      <OutboxStatus item={item} />
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  frame: {
    marginVertical: 4,
    marginHorizontal: -8,
    paddingHorizontal: 7,
    borderWidth: 1,
    borderColor: colors.danger,
    borderRadius: radii.banner,
  },
}));
