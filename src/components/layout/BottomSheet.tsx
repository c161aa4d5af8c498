import {useEffect, useEffectEvent, useMemo, useRef, useState} from 'react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Animated,
  Easing,
  Modal,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import type {GestureResponderEvent, ViewProps} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStyles, radii, sizes} from '../../theme';
import {IconButton} from '../controls/Button';
import {Text} from '../display/Text';
import {SheetToasts} from '../feedback/Toasts';
import {flexStyles, Row} from './Row';

const SLIDE_DURATION_MS = 280;
const DISMISS_DRAG_DISTANCE = 60;

function slideTo(progress: Animated.Value, isOpen: boolean) {
  return Animated.timing(progress, {
    toValue: isOpen ? 1 : 0,
    duration: isOpen ? SLIDE_DURATION_MS : SLIDE_DURATION_MS / 2,
    easing: Easing.out(Easing.cubic),
    useNativeDriver: true,
  });
}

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
  const {width: windowWidth, height: windowHeight} = useWindowDimensions();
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
      slideTo(progress, isOpen).start(({finished}) => finished && !isOpen && finishClosing());
    }
  }, [isOpen, isVisible, progress]);

  const slideDistance = windowHeight * 0.8;
  const motionStyle = useMemo(() => {
    const translateY = progress.interpolate({inputRange: [0, 1], outputRange: [slideDistance, 0]});
    return isMotionReduced ? {opacity: progress} : {transform: [{translateY}]};
  }, [isMotionReduced, progress, slideDistance]);

  const dragStartY = useRef(0);
  const getDragDistance = (event: GestureResponderEvent) =>
    Math.max(event.nativeEvent.pageY - dragStartY.current, 0);
  // A Modal takes every touch that no child claims at its start, and then no child hears of its moves.
  const dragProps: ViewProps = {
    onStartShouldSetResponder: () => true,
    onResponderGrant(event) {
      dragStartY.current = event.nativeEvent.pageY;
    },
    onResponderMove: event => progress.setValue(1 - getDragDistance(event) / slideDistance),
    onResponderTerminationRequest: () => false,
    onResponderTerminate: () => slideTo(progress, true).start(),
    onResponderRelease(event) {
      // The owner may refuse to close.
      slideTo(progress, true).start();
      if (getDragDistance(event) > DISMISS_DRAG_DISTANCE) {
        onClose();
      }
    },
  };
  const contentStyle = [styles.content, {paddingBottom: Math.max(insets.bottom, 16)}];

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={[windowWidth > windowHeight ? 'landscape' : 'portrait']}
      visible={isVisible}
      onRequestClose={onClose}
      onDismiss={onClosed}>
      <Animated.View
        aria-hidden
        style={[StyleSheet.absoluteFill, styles.scrim, {opacity: progress}]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={[flexStyles.fill, !isOpen && styles.closing]}>
        <Pressable
          aria-hidden
          focusable={false}
          onPress={onClose}
          style={[!isTall && styles.backdrop, {minHeight: insets.top + 24}]}
        />
        <Animated.View style={[styles.sheet, isTall && flexStyles.fill, motionStyle]}>
          <View {...(isOpen && dragProps)}>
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
      {isOpen && <SheetToasts />}
    </Modal>
  );
}

const useStyles = createStyles(({colors}) => ({
  scrim: {backgroundColor: colors.scrim},
  closing: {pointerEvents: 'none'},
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
