import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {IconName} from '../display/Icon';
import {Screen} from '../layout/Screen';
import {ScreenHeader} from '../layout/ScreenHeader';
import {EmptyState} from './EmptyState';

interface MissingRecordScreenProps {
  headerTitle: string;
  icon: IconName;
  title: string;
  text: string;
}

/** Replaces a screen whose record is deleted. */
export function MissingRecordScreen({headerTitle, ...emptyStateProps}: MissingRecordScreenProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen header={<ScreenHeader title={headerTitle} />}>
      <EmptyState
        {...emptyStateProps}
        action={{variant: 'tonal', label: t('common.back'), onPress: navigation.goBack}}
      />
    </Screen>
  );
}
