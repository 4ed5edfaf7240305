import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Text } from './Text';
import { space } from './theme';

interface Question {
  title: string;
  message: string;
  /** The label of the button that goes ahead. */
  action: string;
  onConfirm: () => void;
}

/** Asks before something is lost. Render `dialog` anywhere in the screen. */
export function useConfirmation() {
  const [question, ask] = useState<Question>();
  const close = () => ask(undefined);
  const confirm = () => {
    close();
    question?.onConfirm();
  };
  const dialog = question && (
    <Dialog
      title={question.title}
      onDismiss={close}
      buttons={
        <>
          <Button label="Cancel" onPress={close} style={styles.button} />
          <Button label={question.action} kind="danger" onPress={confirm} style={styles.button} />
        </>
      }
    >
      <Text color="muted" style={styles.message}>
        {question.message}
      </Text>
    </Dialog>
  );
  return { ask, dialog };
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: space.l },
  button: { flexGrow: 1 },
});
