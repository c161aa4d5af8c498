import {Card, flexStyles, IconTile, Row, Text} from '../../components';
import type {IconName} from '../../components';

/** Explains a form to a user who has no band yet. */
export function FormIntro({icon, text}: {icon: IconName; text: string}) {
  return (
    <Card>
      <Row gap={12}>
        <IconTile icon={icon} tone="gradient" size={48} />
        <Text style={flexStyles.fill}>{text}</Text>
      </Row>
    </Card>
  );
}
