import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { Field } from '../../ui/Field';
import { useStore } from '../../ui/stores';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { PurchaseStore } from '../purchase';

interface Props {
  title: string;
  /** Says more about the title. */
  detail?: string;
  onClose: () => void;
}

export function RecoveryForm({ title, detail, onClose }: Props) {
  const purchase = useStore(PurchaseStore);
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();
  const [checking, setChecking] = useState(false);

  async function submit() {
    if (checking) return;
    setChecking(true);
    setError(undefined);
    const refusal = await purchase.restorer.redeem(typed);
    setChecking(false);
    if (refusal) setError(refusal);
    else onClose();
  }

  return (
    <Dialog
      title={title}
      onDismiss={onClose}
      buttons={
        <>
          <Button label="Cancel" onPress={onClose} style={styles.button} />
          <Button
            kind="primary"
            label={checking ? 'Checking…' : 'Use code'}
            aria-busy={checking}
            onPress={() => void submit()}
            style={styles.button}
          />
        </>
      }
    >
      <View style={styles.form}>
        {detail !== undefined && <Text>{detail}</Text>}
        <Field
          label="Recovery code"
          placeholder="XXXX-XXXX-XXXX-XXXX-XXXX"
          hint="Bought it on another device, or before reinstalling? The code is shown in Settings after the purchase."
          value={typed}
          error={error}
          onChangeText={(text) => {
            setTyped(text);
            setError(undefined);
          }}
          onSubmitEditing={() => void submit()}
          submitBehavior="submit"
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          returnKeyType="go"
        />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  form: { gap: space.m, paddingHorizontal: space.l, paddingBottom: space.xs },
  button: { flexGrow: 1 },
});
