import {compact} from 'lodash';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking, StyleSheet} from 'react-native';
import {BottomSheet, Button, flexStyles, Row, Text, useHasOpenSheet} from '../../components';
import type {LinkStep} from '../../core/session/emailLinkSlice';
import {
  confirmLinkStep,
  dismissLinkStep,
  openEmailLink,
  verifyEmailLink,
} from '../../core/session/emailLinkThunks';
import {selectIsSignedIn, selectUser} from '../../core/session/sessionSlice';
import type {AppThunk, RootState} from '../../core/types';
import {formatServerUrl} from '../../domain/account/serverUrl';
import {parseSignInLink} from '../../domain/account/signInLink';
import {useAction, useAppDispatch, useAppSelector, useUnsentWarning} from '../../hooks';
import {getErrorCodeText} from '../../locales/i18n';

/** Longer than a sheet takes to close. */
const OPEN_DELAY_MS = 400;

type SheetStep = Exclude<LinkStep, {name: 'verifying'}>;

interface SheetContent {
  title: string;
  text: string;
  action?: {label: string; thunk: AppThunk<Promise<void>>};
}

/** A signed-out user sees a failure on the sign-in screen instead. */
function selectSheetStep(state: RootState): SheetStep | null {
  const {step} = state.emailLink;
  return step?.name === 'verifying' || (step?.name === 'failed' && !selectIsSignedIn(state))
    ? null
    : step;
}

function useSheetContent(step: SheetStep): SheetContent {
  const {t} = useTranslation();
  const email = useAppSelector(selectUser)?.email;
  const unsentWarning = useUnsentWarning();
  const createQuestion = (title: string, text: string): SheetContent => ({
    title,
    text: compact([text, email && t('auth.link.signOutText', {email}), unsentWarning]).join(' '),
    action: {label: t('auth.continue'), thunk: confirmLinkStep()},
  });

  switch (step.name) {
    case 'confirmServer':
      return createQuestion(
        t('auth.link.serverTitle'),
        t('auth.link.serverText', {server: formatServerUrl(step.serverUrl)}),
      );
    case 'confirmAccount':
      return createQuestion(
        t('auth.link.accountTitle'),
        t('auth.link.accountText', {email: step.result.user.email}),
      );
    case 'confirmed':
      return {title: t('auth.link.confirmedTitle'), text: t('auth.link.confirmedText', {email})};
    case 'failed':
      return {
        title: t('auth.link.failedTitle'),
        text: getErrorCodeText(step.errorCode),
        action: step.retryToken
          ? {label: t('common.tryAgain'), thunk: verifyEmailLink(step.retryToken)}
          : undefined,
      };
  }
}

function LinkSheet({step, isOpen}: {step: SheetStep; isOpen: boolean}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {runAction, isRunning} = useAction();
  const {title, text, action} = useSheetContent(step);
  const dismiss = () => runAction(() => dispatch(dismissLinkStep()));
  return (
    <BottomSheet title={title} isOpen={isOpen} onClose={dismiss}>
      <Text color="textMuted" style={styles.text}>
        {text}
      </Text>
      <Row isWrapping>
        <Button
          variant="neutral"
          label={t(action ? 'common.cancel' : 'common.done')}
          onPress={dismiss}
          style={flexStyles.grow}
        />
        {action && (
          <Button
            label={action.label}
            isLoading={isRunning}
            onPress={() => runAction(() => dispatch(action.thunk))}
            style={flexStyles.grow}
          />
        )}
      </Row>
    </BottomSheet>
  );
}

/** iOS shows one sheet at a time, so a sheet that no tap opens must wait until the others have closed. */
function useDeferredOpening(isRequested: boolean): boolean {
  const hasOpenSheet = useHasOpenSheet();
  const [isOpen, setIsOpen] = useState(false);
  if (isOpen && !isRequested) {
    setIsOpen(false);
  }
  useEffect(() => {
    if (isRequested && !hasOpenSheet) {
      const timer = setTimeout(() => setIsOpen(true), OPEN_DELAY_MS);
      return () => clearTimeout(timer);
    }
  }, [isRequested, hasOpenSheet]);
  return isOpen;
}

/** Handles the email link that started or resumed the app. It outlives the navigators that a sign-in swaps. */
export function EmailLinkHandler() {
  const dispatch = useAppDispatch();
  useEffect(() => {
    function openUrl(url: string | null | undefined) {
      const link = url && parseSignInLink(url);
      if (link) {
        dispatch(openEmailLink(link));
      }
    }
    Linking.getInitialURL().then(openUrl);
    const subscription = Linking.addEventListener('url', ({url}) => openUrl(url));
    return () => subscription.remove();
  }, [dispatch]);

  // The sheet keeps its last step while it slides out.
  const step = useAppSelector(selectSheetStep);
  const [shownStep, setShownStep] = useState(step);
  if (step && step !== shownStep) {
    setShownStep(step);
  }
  const isOpen = useDeferredOpening(step !== null);
  return shownStep && <LinkSheet step={shownStep} isOpen={isOpen} />;
}

const styles = StyleSheet.create({text: {marginHorizontal: 8, marginBottom: 6}});
