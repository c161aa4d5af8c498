import {Card, flexStyles, IconTile, Row, Text, useIsTextLarge} from '../../components';
import type {IconName} from '../../components';

/** Explains a form to a user who has no band yet. */
export function FormIntro({icon, text}: {icon: IconName; text: string}) {
  const isTextLarge = useIsTextLarge();
  return (
    <Card>
      <Row gap={12}>
        {!isTextLarge && <IconTile icon={icon} tone="gradient" size={48} />}
        <Text style={flexStyles.fill}>{text}</Text>
      </Row>
    </Card>
  );
}
