import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Button,
  Card,
  DateField,
  FormTextField,
  IconButton,
  Row,
  SectionHeader,
  useFontScale,
} from '../../../components';
import type {EventFormValues} from '../../../domain/calendar/eventForm';
import {fieldLimits} from '../../../services/api/fieldLimits.generated';

const MIN_LABEL_WIDTH = 135;
const presets = ['loadIn', 'soundcheck', 'onStage', 'curfew'] as const;

export function ScheduleFields() {
  const {t} = useTranslation();
  const {values, setFieldValue} = useFormikContext<EventFormValues>();
  const {schedule} = values;
  const labelStyle = [styles.label, {flexBasis: MIN_LABEL_WIDTH * useFontScale()}];
  const additions = presets
    .map(preset => ({
      label: t(`calendar.editor.presets.${preset}`) as string,
      time: preset === 'curfew' ? values.endTime : values.startTime,
    }))
    .filter(({label}) => !schedule.some(item => item.label === label))
    .concat({label: '', time: values.startTime});

  return (
    <>
      <SectionHeader title={t('calendar.fields.schedule')} />
      <Card>
        {schedule.map((item, index) => (
          <Row key={index} isWrapping gap={6} style={styles.item}>
            <View style={labelStyle}>
              <FormTextField
                name={`schedule.${index}.label`}
                label={t('calendar.editor.itemLabel')}
              />
            </View>
            <Row gap={0} style={styles.time}>
              <View style={styles.timeField}>
                <DateField
                  mode="time"
                  label={t('calendar.editor.itemTime')}
                  value={item.time}
                  onChange={time => setFieldValue(`schedule.${index}.time`, time)}
                />
              </View>
              <IconButton
                icon="close"
                color="textMuted"
                label={t('calendar.editor.removeItem', {label: item.label})}
                onPress={() =>
                  setFieldValue(
                    'schedule',
                    schedule.filter(other => other !== item),
                  )
                }
                style={styles.remove}
              />
            </Row>
          </Row>
        ))}
        {schedule.length < fieldLimits.EventFields.schedule.maxItems && (
          <Row isWrapping gap={6}>
            {additions.map(item => {
              const label = item.label || t('calendar.editor.otherItem');
              return (
                <Button
                  key={label}
                  variant="neutral"
                  size="small"
                  icon="plus"
                  label={label}
                  accessibilityLabel={t('calendar.editor.addItem', {label})}
                  onPress={() => setFieldValue('schedule', [...schedule, item])}
                />
              );
            })}
          </Row>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  item: {alignItems: 'flex-start', marginBottom: 12},
  label: {flexGrow: 3, flexShrink: 1},
  time: {flexGrow: 1, flexBasis: 170, alignItems: 'flex-end'},
  timeField: {flex: 1},
  remove: {marginBottom: 4, marginRight: -10},
});
