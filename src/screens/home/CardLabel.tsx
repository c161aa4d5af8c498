import {flexStyles, Icon, Row, Text} from '../../components';
import type {IconName} from '../../components';

/** The first line of a card on Home. */
export function CardLabel({icon, label, detail}: {icon: IconName; label: string; detail?: string}) {
  return (
    <Row isWrapping gap={6}>
      <Icon name={icon} size={16} color="primary" />
      <Text variant="overline" color="primary" style={flexStyles.grow}>
        {label}
      </Text>
      {!!detail && (
        <Text variant="caption" color="textMuted">
          {detail}
        </Text>
      )}
    </Row>
  );
}
