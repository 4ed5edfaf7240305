import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRoot } from '../../app/context';
import type { ScreenProps } from '../../app/navigation/routes';
import { formatNotation, parseNotation } from '../../dice/notation';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/Field';
import { IconButton } from '../../ui/IconButton';
import { Trash } from '../../ui/icons';
import { Page } from '../../ui/Page';
import { space } from '../../ui/theme';
import { useConfirmation } from '../../ui/useConfirmation';
import type { SetFields } from '../sets';

export function SetEditorScreen({ navigation, route }: ScreenProps<'SetEditor'>) {
  const { sets, services } = useRoot();
  const { ask, dialog } = useConfirmation();
  const [original] = useState(() => sets.saved.find(({ id }) => id === route.params?.id));
  const initial = {
    name: original?.name ?? '',
    notation: original ? formatNotation(original.dice) : (route.params?.notation ?? ''),
  };
  const [fields, setFields] = useState<SetFields>(initial);
  const [errors, setErrors] = useState<Partial<SetFields>>({});
  const [finished, setFinished] = useState(false);

  const edited = fields.name !== initial.name || fields.notation !== initial.notation;
  usePreventRemove(edited && !finished, ({ data }) =>
    ask({
      title: 'Discard changes?',
      message: 'This set has changes that are not saved.',
      action: 'Discard',
      onConfirm: () => navigation.dispatch(data.action),
    }),
  );
  // Leaves one render after saving, when the guard above has been lifted.
  useEffect(() => {
    if (finished) navigation.goBack();
  }, [finished, navigation]);

  const finish = (message: string) => {
    services.toaster.show(message, 'done');
    setFinished(true);
  };
  const save = () => {
    if (finished) return;
    const problems = sets.save(fields, original?.id);
    if (problems) setErrors(problems);
    else finish('Set saved');
  };
  const askToDelete = (id: string, name: string) =>
    ask({
      title: 'Delete this set?',
      message: `“${name}” leaves the table's row of sets. Its rolls stay in History.`,
      action: 'Delete',
      onConfirm() {
        sets.delete(id);
        finish('Set deleted');
      },
    });
  const bind = (field: keyof SetFields) => ({
    value: fields[field],
    error: errors[field],
    onSubmitEditing: save,
    onChangeText(text: string) {
      setFields((previous) => ({ ...previous, [field]: text }));
      setErrors((previous) => ({ ...previous, [field]: undefined }));
    },
  });
  const parsed = parseNotation(fields.notation);

  return (
    <Page
      title={original ? 'Edit set' : 'New set'}
      actions={
        original && (
          <IconButton
            icon={Trash}
            label="Delete set"
            color="danger"
            onPress={() => askToDelete(original.id, original.name)}
          />
        )
      }
      footer={<Button label="Save" kind="primary" onPress={save} />}
    >
      <View style={styles.form}>
        <Field label="Name" placeholder="Fireball" autoFocus={!original} {...bind('name')} />
        <Field
          label="Dice"
          placeholder="8d6"
          hint={parsed.ok ? `Rolls ${formatNotation(parsed.types)}` : 'Like 8d6, d20 + 2d6 or d%'}
          autoCapitalize="none"
          autoCorrect={false}
          spellCheck={false}
          {...bind('notation')}
        />
      </View>
      {dialog}
    </Page>
  );
}

const styles = StyleSheet.create({
  form: { gap: space.xl, padding: space.l },
});
