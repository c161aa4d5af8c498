import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {ActionBar, Button, flexStyles, Row, useFontScale} from '../../components';

/** At normal text size. A narrower screen fits the buttons in one row only with the short export label. */
const MIN_REGULAR_WIDTH = 375;

interface BuilderActionBarProps {
  canExport: boolean;
  onAddSongs(): void;
  onAddBreak(): void;
  onExport(): void;
}

export function BuilderActionBar({
  canExport,
  onAddSongs,
  onAddBreak,
  onExport,
}: BuilderActionBarProps) {
  const {t} = useTranslation();
  const isCompact = useWindowDimensions().width < MIN_REGULAR_WIDTH * useFontScale();
  const addButtonProps = {
    variant: 'neutral',
    size: 'small',
    icon: 'plus',
    style: isCompact && flexStyles.grow,
  } as const;
  return (
    <ActionBar>
      <Row isWrapping>
        <Button
          {...addButtonProps}
          label={t('setlists.song')}
          accessibilityLabel={t('setlists.addSongs')}
          onPress={onAddSongs}
        />
        <Button
          {...addButtonProps}
          label={t('setlists.break')}
          accessibilityLabel={t('setlists.addBreak')}
          onPress={onAddBreak}
        />
        <Button
          size="small"
          icon="export-variant"
          label={t(isCompact ? 'setlists.pdf.exportShort' : 'setlists.pdf.export')}
          accessibilityLabel={t('setlists.pdf.export')}
          isDisabled={!canExport}
          onPress={onExport}
          style={flexStyles.grow}
        />
      </Row>
    </ActionBar>
  );
}
