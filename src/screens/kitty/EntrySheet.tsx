import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ActionSheet, flexStyles, Row, StatusTag, Text} from '../../components';
import {isLongAmount, MAX_LONG_AMOUNT_SCALE} from '../../components/kitty/amountLength';
import {useEntryAmountFormat} from '../../components/kitty/useEntryAmountFormat';
import {selectIsAdmin} from '../../core/bands/bandSelectors';
import type {LedgerRow} from '../../core/kitty/kittySelectors';
import {selectUserId} from '../../core/session/sessionSlice';
import {
  useAppSelector,
  useDateFormats,
  useMemberNames,
  useOnlineOnlyAction,
  useRecord,
} from '../../hooks';
import {DetailLine} from './DetailLine';
import {useEntryActions} from './useEntryActions';

const statusTones = {pending: 'warning', confirmed: 'success', rejected: 'danger'} as const;

interface EntrySheetProps {
  entry: LedgerRow | undefined;
  isOpen: boolean;
  onClose(): void;
}

/** An entry's full record, with what the user may do to it. */
export function EntrySheet({entry, isOpen, onClose}: EntrySheetProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const gig = useRecord('events', entry?.eventId);
  const isAdmin = useAppSelector(selectIsAdmin);
  const userId = useAppSelector(selectUserId);
  const onlineOnly = useOnlineOnlyAction();
  const {confirmEntry, rejectEntry, withdrawEntry} = useEntryActions();
  if (!entry) {
    return null;
  }
  const isPending = entry.status === 'pending';
  const isQueued = entry.outboxItem !== undefined;
  const canReview = isAdmin && !isQueued;

  return (
    <ActionSheet
      title={t(`kitty.${entry.type}`)}
      isOpen={isOpen}
      onClose={onClose}
      actions={[
        !!gig && {
          icon: 'calendar-blank-outline',
          label: t('kitty.openGig', {title: gig.title}),
          onPress: () => navigation.navigate('EventDetail', {eventId: gig.id}),
        },
        canReview &&
          isPending && {
            ...onlineOnly,
            icon: 'check',
            label: t('kitty.confirm'),
            onPress: () => confirmEntry(entry),
          },
        canReview &&
          entry.status !== 'rejected' && {
            ...onlineOnly,
            icon: 'close-circle-outline',
            label: t('kitty.reject'),
            isDestructive: true,
            onPress: () => rejectEntry(entry),
          },
        isPending &&
          entry.createdBy === userId && {
            ...(!isQueued && onlineOnly),
            icon: 'undo',
            label: t('kitty.withdraw'),
            isDestructive: true,
            onPress: () => withdrawEntry(entry),
          },
      ]}>
      <EntryDetails entry={entry} />
    </ActionSheet>
  );
}

function EntryDetails({entry}: {entry: LedgerRow}) {
  const {t} = useTranslation();
  const formatEntryAmount = useEntryAmountFormat();
  const amountText = formatEntryAmount(entry);
  const {formatDate, formatDateWithWeekday, formatTime} = useDateFormats();
  const {getFullName, getShortName} = useMemberNames();
  const formatAction = (userId: string, instant: string) =>
    `${getShortName(userId)} · ${formatDate(instant)}, ${formatTime(instant)}`;

  return (
    <View style={styles.details}>
      <Row isWrapping>
        <Text
          variant={isLongAmount(amountText) ? 'title' : 'headline'}
          maxFontSizeMultiplier={MAX_LONG_AMOUNT_SCALE}
          style={[flexStyles.grow, flexStyles.shrink]}>
          {amountText}
        </Text>
        <StatusTag
          tone={statusTones[entry.status]}
          label={entry.outboxItem ? t('kitty.pendingUnsent') : t(`kitty.status.${entry.status}`)}
        />
      </Row>
      <Text variant="item">{entry.description}</Text>
      <DetailLine label={t('kitty.date')} value={formatDateWithWeekday(entry.date)} />
      <DetailLine
        label={t(entry.type === 'income' ? 'kitty.handedInBy' : 'kitty.paidBy')}
        value={getFullName(entry.payerId)}
      />
      {entry.payeeId && <DetailLine label={t('kitty.paidTo')} value={getFullName(entry.payeeId)} />}
      <DetailLine
        label={t('kitty.addedBy')}
        value={formatAction(entry.createdBy, entry.createdAt)}
      />
      {entry.confirmedBy && entry.confirmedAt && (
        <DetailLine
          label={t('kitty.confirmedBy')}
          value={formatAction(entry.confirmedBy, entry.confirmedAt)}
        />
      )}
      {entry.rejectedBy && entry.rejectedAt && (
        <DetailLine
          label={t('kitty.rejectedBy')}
          value={formatAction(entry.rejectedBy, entry.rejectedAt)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({details: {gap: 10, paddingHorizontal: 8}});
