import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ActionSheet, Row, Text, useFontScale} from '../../../components';
import {useEventFormats} from '../../../components/calendar/useEventFormats';
import {selectTable} from '../../../core/resources/resourceSelectors';
import {listDifferentFields} from '../../../domain/calendar/eventForm';
import type {ComparedField} from '../../../domain/calendar/eventForm';
import {formatAmount} from '../../../domain/money';
import {useAppSelector, useDevice, useMemberNames} from '../../../hooks';
import type {Event, EventFields} from '../../../services/api';
import {createStyles, radii} from '../../../theme';

const MIN_VERSION_WIDTH = 130;

interface EventConflictSheetProps {
  saved: Event;
  edited: EventFields;
  isOpen: boolean;
  onKeepEdited(): void;
  onUseSaved(): void;
  onClose(): void;
}

/** Shows the fields in which the user's edit and a newer saved version differ. */
export function EventConflictSheet({
  saved,
  edited,
  isOpen,
  onKeepEdited,
  onUseSaved,
  onClose,
}: EventConflictSheetProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const versionStyle = [styles.version, {flexBasis: MIN_VERSION_WIDTH * useFontScale()}];
  const {locale} = useDevice();
  const {getShortNameOrYou} = useMemberNames();
  const {formatPeriod, formatClockTime} = useEventFormats();
  const setlists = useAppSelector(state => selectTable(state, 'setlists'));

  function formatField(fields: EventFields, field: ComparedField): string | undefined {
    switch (field) {
      case 'type':
        return t(`calendar.types.${fields.type}`);
      case 'status':
        return fields.status && t(`calendar.statuses.${fields.status}`);
      case 'period':
        return formatPeriod({timeZone: saved.timeZone, ...fields});
      case 'setlistId':
        return fields.setlistId && setlists[fields.setlistId]?.name;
      case 'schedule':
        return fields.schedule
          ?.map(item => `${formatClockTime(item.time)} ${item.label}`)
          .join('\n');
      case 'fee':
        return (
          fields.fee &&
          formatAmount(fields.fee.amountMinor, fields.fee.currency, locale.getLanguageTag())
        );
      default:
        return fields[field];
    }
  }
  const versions = [
    {label: t('calendar.editor.theirs'), fields: saved},
    {label: t('calendar.editor.mine'), fields: edited},
  ];

  return (
    <ActionSheet
      title={t('calendar.editor.conflictTitle', {name: getShortNameOrYou(saved.updatedBy)})}
      isOpen={isOpen}
      onClose={onClose}
      actions={[
        {label: t('calendar.editor.keepMine'), icon: 'content-save-outline', onPress: onKeepEdited},
        {label: t('calendar.editor.useTheirs'), icon: 'restore', onPress: onUseSaved},
      ]}>
      <Text color="textMuted" style={styles.text}>
        {t('calendar.editor.conflictText')}
      </Text>
      <Row isWrapping style={styles.versions}>
        {versions.map(({label, fields}) => (
          <View key={label} style={versionStyle}>
            <Text variant="overline" color="primary">
              {label}
            </Text>
            {listDifferentFields(saved, edited).map(field => (
              <View key={field}>
                <Text variant="caption" color="textMuted">
                  {t(`calendar.fields.${field}`)}
                </Text>
                <Text>{formatField(fields, field) || t('calendar.editor.emptyValue')}</Text>
              </View>
            ))}
          </View>
        ))}
      </Row>
    </ActionSheet>
  );
}

const useStyles = createStyles(({colors}) => ({
  text: {marginHorizontal: 8},
  versions: {alignItems: 'stretch'},
  version: {
    flexGrow: 1,
    gap: 8,
    padding: 12,
    borderRadius: radii.banner,
    backgroundColor: colors.background,
  },
}));
