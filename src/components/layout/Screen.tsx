import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {sizes} from '../../theme';
import {ScreenFrame} from './ScreenFrame';
import {useScreenBody} from './useScreenBody';
import type {ScrollingScreenProps} from './useScreenBody';

/** A scrolling screen that keeps the focused field above the keyboard. Its children are spaced as cards. */
export function Screen({children, ...props}: ScrollingScreenProps & {children: ReactNode}) {
  const {top, placeholder, paddingBottom, refreshControl} = useScreenBody(props);
  return (
    <ScreenFrame {...props} hasHero={!!props.hero}>
      <KeyboardAwareScrollView
        bottomOffset={48}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={styles.scrollContent}>
        {top}
        <View style={[styles.content, {paddingBottom}]}>{placeholder ?? children}</View>
      </KeyboardAwareScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  scrollContent: {flexGrow: 1},
  content: {
    flexGrow: 1,
    gap: sizes.cardGap,
    paddingTop: sizes.cardGap,
    paddingHorizontal: sizes.screenMargin,
  },
});
