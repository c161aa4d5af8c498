import {ActivityIndicator} from 'react-native';
import {Icon, IconTile, ListRow} from '../../components';
import type {IconName} from '../../components';
import type {AppThunk} from '../../core/types';
import {useAction, useAppDispatch} from '../../hooks';
import {useTheme} from '../../theme';

interface ExportRowProps {
  title: string;
  subtitle: string;
  icon: IconName;
  shareExport: AppThunk<Promise<void>>;
}

export function ExportRow({title, subtitle, icon, shareExport}: ExportRowProps) {
  const dispatch = useAppDispatch();
  const {colors} = useTheme();
  const {runAction, isRunning} = useAction();
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      leading={<IconTile icon={icon} />}
      trailing={
        isRunning ? (
          <ActivityIndicator color={colors.primary} />
        ) : (
          <Icon name="tray-arrow-up" size={20} color="textMuted" />
        )
      }
      aria-busy={isRunning}
      disabled={isRunning}
      onPress={() => runAction(() => dispatch(shareExport))}
    />
  );
}
