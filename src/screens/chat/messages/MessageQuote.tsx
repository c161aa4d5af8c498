import {View} from 'react-native';
import {Text} from '../../../components';
import type {DisplayedMessage} from '../../../domain/chat/messageRows';
import {getErrorCodeText} from '../../../locales/i18n';
import {createStyles, radii} from '../../../theme';
import {useChatLabels} from '../useChatLabels';

/** The start of the message that a sheet acts on, and the cause when it was not sent. */
export function MessageQuote({message}: {message: DisplayedMessage}) {
  const styles = useStyles();
  const {getPreviewText} = useChatLabels();
  return (
    <View style={styles.quote}>
      <Text numberOfLines={3}>{getPreviewText(message)}</Text>
      {message.sendState === 'failed' && (
        <Text variant="caption" color="danger">
          {getErrorCodeText(message.errorCode)}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({colors}) => ({
  quote: {
    gap: 4,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.banner,
    backgroundColor: colors.background,
  },
}));
