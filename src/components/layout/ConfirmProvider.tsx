import {useCallback, useState} from 'react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {ConfirmContext} from '../../hooks';
import type {Confirm, ConfirmOptions} from '../../hooks';
import {Button} from '../controls/Button';
import {Text} from '../display/Text';
import {BottomSheet} from './BottomSheet';
import {Row} from './Row';

interface Question extends ConfirmOptions {
  resolve(isConfirmed: boolean): void;
  answer?: boolean;
}

/** Renders the sheet of useConfirm. */
export function ConfirmProvider({children}: {children: ReactNode}) {
  const {t} = useTranslation();
  const [question, setQuestion] = useState<Question>();
  const confirm = useCallback<Confirm>(
    options => new Promise(resolve => setQuestion({...options, resolve})),
    [],
  );
  const setAnswer = (answer: boolean) => setQuestion(current => current && {...current, answer});

  return (
    <ConfirmContext value={confirm}>
      {children}
      {question && (
        <BottomSheet
          title={question.title}
          isOpen={question.answer === undefined}
          onClose={() => setAnswer(false)}
          onClosed={() => question.resolve(question.answer === true)}>
          <Text color="textMuted" style={styles.text}>
            {question.text}
          </Text>
          <Row isWrapping>
            <Button
              variant="neutral"
              label={question.cancelLabel ?? t('common.cancel')}
              onPress={() => setAnswer(false)}
              style={styles.cancel}
            />
            <Button
              variant={question.isDestructive === false ? 'filled' : 'danger'}
              label={question.confirmLabel}
              onPress={() => setAnswer(true)}
              style={styles.confirm}
            />
          </Row>
        </BottomSheet>
      )}
    </ConfirmContext>
  );
}

const styles = StyleSheet.create({
  text: {marginHorizontal: 8, marginBottom: 6},
  cancel: {flexGrow: 1},
  confirm: {flexGrow: 3, flexShrink: 1},
});
