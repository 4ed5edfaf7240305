import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { cleanName, isTooLong } from '../names';
import { NameField } from './NameField';
import { MESSAGES } from './words';

interface Props {
  title: string;
  initial: string;
  /** Returns whether it was saved. */
  onSave: (name: string) => boolean;
  onClose: () => void;
}

export function BagNameDialog({ title, initial, onSave, onClose }: Props) {
  const [typed, setTyped] = useState(initial);
  const [failed, setFailed] = useState(false);
  const name = cleanName(typed);
  const isSound = name !== undefined && !isTooLong(name);

  function save() {
    if (!isSound) return;
    if (onSave(name)) onClose();
    else setFailed(true);
  }

  return (
    <Dialog
      title={title}
      anchor="top"
      onDismiss={onClose}
      buttons={
        <>
          <Button label="Cancel" onPress={onClose} style={styles.button} />
          <Button
            label="Save"
            kind="primary"
            disabled={!isSound}
            onPress={save}
            style={styles.button}
          />
        </>
      }
    >
      <View style={styles.body}>
        <NameField
          autoFocus
          selectTextOnFocus
          placeholder="A character or a game"
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={save}
        />
        {failed && (
          <Text role="alert" variant="caption" color="danger">
            {MESSAGES['not-saved']}
          </Text>
        )}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.s, paddingHorizontal: space.l },
  button: { flexGrow: 1 },
});
