import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {
  Banner,
  BrandHeader,
  Button,
  Card,
  Hero,
  HeroBannerContext,
  Row,
  Screen,
  Text,
} from '../../components';
import {verifyEmailLink} from '../../core/session/emailLinkThunks';
import {selectIsSignedIn} from '../../core/session/sessionSlice';
import {useAppDispatch, useAppSelector} from '../../hooks';
import {getErrorCodeText} from '../../locales/i18n';

const MIN_DISPLAY_TYPE_WIDTH = 375;

/** Reports an opened link to a signed-out user. EmailLinkHandler reports it to a signed-in one. */
function LinkBanner() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const step = useAppSelector(state => (selectIsSignedIn(state) ? null : state.emailLink.step));
  if (step?.name === 'verifying') {
    return <Banner tone="primary" icon="email-fast-outline" text={t('auth.link.verifying')} />;
  }
  if (step?.name !== 'failed') {
    return null;
  }
  const {errorCode, retryToken} = step;
  return (
    <Banner
      tone="danger"
      icon="link-variant-off"
      text={getErrorCodeText(errorCode)}
      action={
        retryToken
          ? {label: t('common.tryAgain'), onPress: () => dispatch(verifyEmailLink(retryToken))}
          : undefined
      }
    />
  );
}

interface AuthScreenProps {
  headline: string;
  tagline?: string;
  title: string;
  children: ReactNode;
  /** Shown below the card. */
  links?: ReactNode;
}

/** The frame of the screens that come before the band picker: a hero and one card. */
export function AuthScreen({headline, tagline, title, children, links}: AuthScreenProps) {
  const {width} = useWindowDimensions();
  const hero = (
    // The forms report an unreachable server themselves, since the cause may be a mistyped address.
    <HeroBannerContext value={null}>
      <Hero isFading>
        <View style={styles.heroTexts}>
          <Text
            variant={width < MIN_DISPLAY_TYPE_WIDTH ? 'headline' : 'display'}
            color="onGradient"
            maxFontSizeMultiplier={1}>
            {headline}
          </Text>
          {!!tagline && (
            <Text variant="message" color="onGradient">
              {tagline}
            </Text>
          )}
        </View>
      </Hero>
    </HeroBannerContext>
  );
  return (
    <Screen header={<BrandHeader />} hero={hero} needsBandData={false}>
      <Card style={styles.card}>
        <Text variant="title" role="heading" style={styles.inset}>
          {title}
        </Text>
        <LinkBanner />
        {children}
      </Card>
      <View style={styles.links}>{links}</View>
    </Screen>
  );
}

export function AuthText({children}: {children: string}) {
  return (
    <Text color="textMuted" style={styles.inset}>
      {children}
    </Text>
  );
}

interface AuthLinkProps {
  prompt?: string;
  label: string;
  onPress(): unknown;
}

export function AuthLink({prompt, label, onPress}: AuthLinkProps) {
  return (
    <Row isWrapping gap={0} style={styles.link}>
      {!!prompt && (
        <Text variant="label" weight="regular" color="textMuted">
          {prompt}
        </Text>
      )}
      <Button variant="text" size="small" label={label} onPress={onPress} />
    </Row>
  );
}

const styles = StyleSheet.create({
  heroTexts: {gap: 6, paddingHorizontal: 8, paddingTop: 18, paddingBottom: 22},
  card: {gap: 14, paddingHorizontal: 20, paddingTop: 22, paddingBottom: 18},
  inset: {marginHorizontal: 4},
  links: {gap: 4, paddingTop: 8},
  link: {justifyContent: 'center', marginVertical: -4},
});
