import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {StyleProp, ViewStyle} from 'react-native';
import {Card, Text} from '../../components';
import {BalanceText} from '../../components/kitty/BalanceText';
import {selectIsAdmin} from '../../core/bands/bandSelectors';
import {selectPendingEntryCount} from '../../core/kitty/kittySelectors';
import {useAppSelector} from '../../hooks';
import {CardLabel} from './CardLabel';

export function KittyCard({style}: {style: StyleProp<ViewStyle>}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useAppSelector(selectIsAdmin);
  const count = useAppSelector(selectPendingEntryCount);
  return (
    <Card onPress={() => navigation.navigate('Kitty')} style={style}>
      <CardLabel icon="wallet" label={t('kitty.title')} />
      <BalanceText />
      <Text variant="caption" weight="medium" color={count > 0 ? 'warning' : 'textMuted'}>
        {count > 0
          ? t(isAdmin ? 'kitty.toConfirm' : 'kitty.pendingCount', {count})
          : t('kitty.nothingPending')}
      </Text>
    </Card>
  );
}
