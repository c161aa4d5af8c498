import {View} from 'react-native';
import {flexStyles, Row, Text} from '../../../components';
import {createStyles} from '../../../theme';

export function LabelledDivider({
  label,
  isAccented = false,
}: {
  label: string;
  isAccented?: boolean;
}) {
  const styles = useStyles();
  const line = <View style={[styles.line, isAccented && styles.accentedLine]} />;
  return (
    <Row gap={12} style={styles.divider}>
      {line}
      <Text
        variant="micro"
        align="center"
        style={flexStyles.shrink}
        weight={isAccented ? 'semiBold' : 'medium'}
        color={isAccented ? 'primary' : 'textMuted'}>
        {label}
      </Text>
      {line}
    </Row>
  );
}

const useStyles = createStyles(({colors}) => ({
  divider: {paddingTop: 14, paddingBottom: 2, paddingHorizontal: 6},
  line: {flex: 1, height: 1, backgroundColor: colors.outline},
  accentedLine: {backgroundColor: colors.primary},
}));
