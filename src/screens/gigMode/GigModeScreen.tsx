import {useTranslation} from 'react-i18next';
import {StatusBar, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {EmptyState} from '../../components';
import type {ScreenProps} from '../../navigation/routes';
import {getTheme, sizes, ThemeContext, useTheme} from '../../theme';
import {Stage} from './Stage';
import {useBackGuard} from './useBackGuard';
import {useGigSession} from './useGigSession';

export function GigModeScreen({route}: ScreenProps<'GigMode'>) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const stageTheme = getTheme(useTheme().id, 'dark');
  const session = useGigSession(route.params.setlistId);
  const closeScreen = useBackGuard(!!session);
  const frameStyle = {
    flex: 1,
    backgroundColor: stageTheme.colors.stageBackground,
    paddingTop: Math.max(insets.top, sizes.cardGap),
    paddingBottom: Math.max(insets.bottom, sizes.cardGap),
    paddingLeft: Math.max(insets.left, sizes.screenMargin),
    paddingRight: Math.max(insets.right, sizes.screenMargin),
  };
  return (
    <ThemeContext value={stageTheme}>
      <StatusBar hidden />
      <View style={frameStyle}>
        {session && <Stage session={session} onClose={closeScreen} />}
        {session === null && (
          <EmptyState
            title={t('gig.emptyTitle')}
            text={t('gig.emptyText')}
            action={{label: t('common.back'), onPress: closeScreen}}
          />
        )}
      </View>
    </ThemeContext>
  );
}
