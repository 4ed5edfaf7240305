import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { parseNotation } from '../../dice/notation/parse';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { NotationField } from '../../ui/NotationField';
import { useStore } from '../../ui/stores';
import { space } from '../../ui/theme';
import { TableStore } from '../table';
import { CountPicker } from './CountPicker';

interface Props {
  /** It is kept by the screen, so that closing the dialog loses no typing. */
  typed: string;
  onType: (text: string) => void;
  onClose: () => void;
}

/** What the die buttons cannot do: roll notation, and set a die's count or colour. */
export function AnyRollDialog({ typed, onType, onClose }: Props) {
  const table = useStore(TableStore);
  const [submitted, setSubmitted] = useState<string>();

  function roll() {
    const { formula } = parseNotation(typed);
    if (!formula) return setSubmitted(typed);
    onType('');
    onClose();
    table.rollFormula(formula);
  }

  return (
    <Dialog
      title="Any roll"
      anchor="top"
      onDismiss={onClose}
      buttons={
        <>
          <Button label="Cancel" onPress={onClose} style={styles.button} />
          {typed !== '' && (
            <Button
              testID="roll-notation"
              label="Roll it"
              kind="primary"
              onPress={roll}
              style={styles.button}
            />
          )}
        </>
      }
    >
      <View style={styles.body}>
        <NotationField
          testID="notation"
          label="Type it"
          autoFocus
          returnKeyType="go"
          value={typed}
          wasSubmitted={submitted === typed}
          onChangeText={onType}
          onSubmitEditing={roll}
        />
        {typed === '' && <CountPicker onPicked={onClose} />}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.l, paddingHorizontal: space.l },
  button: { flexGrow: 1 },
});
