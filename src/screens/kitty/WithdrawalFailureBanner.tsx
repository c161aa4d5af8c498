import {useTranslation} from 'react-i18next';
import {Banner} from '../../components';
import {itemRemoved} from '../../core/outbox/outboxSlice';
import type {OutboxItem} from '../../core/outbox/types';
import {useAppDispatch} from '../../hooks';
import {getErrorCodeText} from '../../locales/i18n';

/** Says why an entry that was withdrawn offline is in the ledger after all. */
export function WithdrawalFailureBanner({item}: {item: OutboxItem<'kittyEntryDeletion'>}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {id, description} = item.payload;
  return (
    <Banner
      tone="danger"
      icon="alert-circle-outline"
      title={t('kitty.withdrawFailedTitle', {description})}
      text={
        item.errorCode === 'entry_not_pending'
          ? t('kitty.withdrawFailedText')
          : getErrorCodeText(item.errorCode)
      }
      action={{label: t('kitty.dismiss'), onPress: () => dispatch(itemRemoved(id))}}
    />
  );
}
