import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {flexStyles, Icon, RowCard, Text} from '../../../components';
import type {IconName} from '../../../components';
import {useEventFormats} from '../../../components/calendar/useEventFormats';
import {isInOtherZone} from '../../../domain/calendar/eventTime';
import {formatAmount} from '../../../domain/money';
import {useDevice} from '../../../hooks';
import type {Event} from '../../../services/api';

/** The optional facts of event. Without any, it renders nothing. */
export function EventInfo({event}: {event: Event}) {
  const {t} = useTranslation();
  const {locale} = useDevice();
  const {formatStart} = useEventFormats();
  const timeZone = locale.getTimeZone();
  const facts: {icon: IconName; label: string; text: string | false | undefined}[] = [
    {
      icon: 'earth',
      label: t('calendar.detail.deviceTime'),
      text: isInOtherZone(event, timeZone) && formatStart({...event, timeZone}),
    },
    {icon: 'note-text-outline', label: t('calendar.fields.notes'), text: event.notes},
    {icon: 'card-account-phone-outline', label: t('calendar.fields.contact'), text: event.contact},
    {
      icon: 'cash',
      label: t('calendar.fields.fee'),
      text:
        event.fee &&
        formatAmount(event.fee.amountMinor, event.fee.currency, locale.getLanguageTag()),
    },
    {
      icon: 'repeat',
      label: t('calendar.fields.repeat'),
      text: event.seriesId && t('calendar.detail.repeats'),
    },
  ];
  const shownFacts = facts.filter(fact => fact.text);
  if (shownFacts.length === 0) {
    return null;
  }
  return (
    <RowCard>
      {shownFacts.map(({icon, label, text}) => (
        <View key={icon} style={styles.fact}>
          <Icon name={icon} color="textMuted" />
          <View style={flexStyles.fill}>
            <Text variant="caption" color="textMuted">
              {label}
            </Text>
            <Text variant="message" selectable dataDetectorType="all">
              {text}
            </Text>
          </View>
        </View>
      ))}
    </RowCard>
  );
}

const styles = StyleSheet.create({fact: {flexDirection: 'row', gap: 12, paddingVertical: 12}});
