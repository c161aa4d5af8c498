import {flexStyles, Row, Text} from '../../components';

export function DetailLine({label, value}: {label: string; value: string}) {
  return (
    <Row accessible gap={16}>
      <Text color="textMuted" style={flexStyles.shrink}>
        {label}
      </Text>
      <Text weight="medium" align="right" style={flexStyles.fill}>
        {value}
      </Text>
    </Row>
  );
}
