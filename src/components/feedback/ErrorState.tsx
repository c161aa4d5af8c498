import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useAction} from '../../hooks';
import {Button} from '../controls/Button';
import {Text} from '../display/Text';
import {IconTile} from '../display/Tiles';
import {Card} from '../layout/Card';

interface ErrorStateProps {
  title: string;
  text: string;
  onRetry(): Promise<unknown> | void;
}

export function ErrorState({title, text, onRetry}: ErrorStateProps) {
  const {t} = useTranslation();
  const {runAction, isRunning} = useAction();
  return (
    <Card>
      <View role="alert" style={styles.summary}>
        <IconTile icon="alert-circle-outline" tone="danger" />
        <View style={styles.texts}>
          <Text variant="subtitle">{title}</Text>
          <Text variant="caption" color="textMuted">
            {text}
          </Text>
        </View>
      </View>
      <Button
        variant="tonal"
        size="small"
        icon="refresh"
        label={t('common.tryAgain')}
        isLoading={isRunning}
        onPress={() => runAction(async () => onRetry())}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: {flexDirection: 'row', alignItems: 'center', gap: 12, marginBottom: 6},
  texts: {flex: 1},
});
