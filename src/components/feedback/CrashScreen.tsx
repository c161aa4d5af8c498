import type {FallbackProps} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';
import {BrandHeader} from '../layout/ScreenHeader';
import {Screen} from '../layout/Screen';
import {EmptyState} from './EmptyState';

/** The fallback of the error boundary. Resetting it mounts the navigator again at Home. */
export function CrashScreen({resetErrorBoundary}: FallbackProps) {
  const {t} = useTranslation();
  return (
    <Screen header={<BrandHeader />} needsBandData={false}>
      <EmptyState
        title={t('common.crashTitle')}
        text={t('common.crashText')}
        action={{label: t('common.crashAction'), onPress: resetErrorBoundary}}
      />
    </Screen>
  );
}
