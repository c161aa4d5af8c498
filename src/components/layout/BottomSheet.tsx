import {useEffect, useEffectEvent, useState} from 'react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Animated,
  Easing,
  Modal,
  PanResponder,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyles, radii, sizes} from '../../theme';
import {IconButton} from '../controls/Button';
import {Text} from '../display/Text';
import {flexStyles, Row} from './Row';

const SLIDE_DURATION_MS = 280;
const DISMISS_DRAG_DISTANCE = 40;

export interface BottomSheetProps {
  title: string;
  isOpen: boolean;
  /** Asks the owner to set isOpen to false. */
  onClose(): void;
  /** Runs once the sheet is gone. iOS can open another sheet, a picker or the share sheet only then. */
  onClosed?(): void;
  /** Makes the sheet nearly full height without a ScrollView, for children that hold a list. */
  isTall?: boolean;
  children: ReactNode;
}

export function BottomSheet({
  title,
  isOpen,
  onClose,
  onClosed,
  isTall = false,
  children,
}: BottomSheetProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {height: windowHeight} = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(0));
  const [isVisible, setIsVisible] = useState(isOpen);
  if (isOpen && !isVisible) {
    setIsVisible(true);
  }

  const finishClosing = useEffectEvent(() => {
    setIsVisible(false);
    // Android's Modal has no onDismiss.
    if (Platform.OS === 'android') {
      onClosed?.();
    }
  });
  useEffect(() => {
    if (isVisible) {
      Animated.timing(progress, {
        toValue: isOpen ? 1 : 0,
        duration: isOpen ? SLIDE_DURATION_MS : SLIDE_DURATION_MS / 2,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: true,
      }).start(({finished}) => finished && !isOpen && finishClosing());
    }
  }, [isOpen, isVisible, progress]);

  const dragResponder = PanResponder.create({
    onMoveShouldSetPanResponder: (_event, {dy}) => dy > DISMISS_DRAG_DISTANCE,
    onPanResponderGrant: onClose,
  });
  const motionStyle = isMotionReduced
    ? {opacity: progress}
    : {
        transform: [
          {
            translateY: progress.interpolate({
              inputRange: [0, 1],
              outputRange: [windowHeight * 0.8, 0],
            }),
          },
        ],
      };
  const contentStyle = [styles.content, {paddingBottom: Math.max(insets.bottom, 16)}];

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      visible={isVisible}
      onRequestClose={onClose}
      onDismiss={onClosed}>
      <Animated.View
        aria-hidden
        style={[StyleSheet.absoluteFill, styles.scrim, {opacity: progress}]}
      />
      <KeyboardAvoidingView behavior="padding" style={flexStyles.fill}>
        <Pressable
          aria-hidden
          focusable={false}
          onPress={onClose}
          style={[!isTall && styles.backdrop, {minHeight: insets.top + 24}]}
        />
        <Animated.View style={[styles.sheet, isTall && flexStyles.fill, motionStyle]}>
          <View {...dragResponder.panHandlers}>
            <View style={styles.handle} />
            <Row style={styles.titleRow}>
              <Text variant="title" role="heading" numberOfLines={3} style={flexStyles.fill}>
                {title}
              </Text>
              <IconButton
                icon="close"
                color="textMuted"
                label={t('common.close')}
                onPress={onClose}
              />
            </Row>
          </View>
          {isTall ? (
            <View style={[flexStyles.fill, contentStyle]}>{children}</View>
          ) : (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={contentStyle}>
              {children}
            </ScrollView>
          )}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyles(({colors}) => ({
  scrim: {backgroundColor: colors.scrim},
  backdrop: {flexGrow: 1},
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    alignSelf: 'center',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: 8,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  titleRow: {paddingLeft: 24, paddingRight: 12, paddingVertical: 6},
  content: {gap: sizes.cardGap, paddingHorizontal: sizes.screenMargin},
}));
