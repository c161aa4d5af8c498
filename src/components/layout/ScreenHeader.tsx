import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyles, radii} from '../../theme';
import {IconButton} from '../controls/Button';
import type {IconButtonProps} from '../controls/Button';
import {Logo} from '../display/Logo';
import {MAX_BAR_FONT_SCALE, Text} from '../display/Text';
import {Row} from './Row';

/** The dark bar. Content scrolls behind its rounded corners, so it overlaps what follows by their radius. */
export function HeaderBar({children}: {children: ReactNode}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, {paddingTop: insets.top}]}>
      <Row gap={4} style={styles.content}>
        {children}
      </Row>
    </View>
  );
}

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Shows Close instead of Back. */
  isEditor?: boolean;
  actions?: IconButtonProps[];
  trailing?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  isEditor = false,
  actions = [],
  trailing,
}: ScreenHeaderProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <HeaderBar>
      <IconButton
        icon={isEditor ? 'close' : 'arrow-left'}
        color="onHeader"
        label={t(isEditor ? 'common.close' : 'common.back')}
        onPress={navigation.goBack}
      />
      <View style={styles.titles}>
        <Text
          variant="subtitle"
          color="onHeader"
          role="heading"
          numberOfLines={subtitle ? 1 : 2}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {title}
        </Text>
        {!!subtitle && (
          <Text
            variant="micro"
            weight="regular"
            color="onHeaderMuted"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {subtitle}
          </Text>
        )}
      </View>
      {actions.map(action => (
        <IconButton key={action.label} color="onHeader" {...action} />
      ))}
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </HeaderBar>
  );
}

/** The header of the screens before a band is open. */
export function BrandHeader({trailing}: {trailing?: ReactNode}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <HeaderBar>
      <Row style={styles.brand}>
        <Logo size={28} color="onHeader" />
        <Text variant="title" color="onHeader" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {t('common.appName')}
        </Text>
      </Row>
      {trailing}
    </HeaderBar>
  );
}

const useStyles = createStyles(({colors}) => ({
  bar: {
    zIndex: 2,
    marginBottom: -radii.header,
    borderBottomLeftRadius: radii.header,
    borderBottomRightRadius: radii.header,
    backgroundColor: colors.header,
    boxShadow: `0 1.5px 0 ${colors.headerEdge}`,
  },
  content: {minHeight: 56, paddingHorizontal: 8, paddingVertical: 6},
  titles: {flex: 1, paddingRight: 8},
  trailing: {marginRight: 6},
  brand: {flex: 1, paddingLeft: 14},
}));
