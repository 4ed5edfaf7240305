import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatNotation } from '../../dice/notation/format';
import { toaster } from '../../platform/toaster';
import { MAX_NAME_LENGTH } from '../../storage/schemas';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/Field';
import { IconButton } from '../../ui/IconButton';
import { Trash } from '../../ui/icons';
import { NotationField } from '../../ui/NotationField';
import { Page } from '../../ui/Page';
import { useStore } from '../../ui/stores';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { useConfirmation } from '../../ui/useConfirmation';
import { MAX_SETS, type SetErrors, type SetFields, SetsStore } from '../sets';

/** `id` edits a saved set; `notation` starts a new one from those dice. */
export interface SetEditorParams {
  id?: string;
  notation?: string;
}

const MESSAGES = {
  empty: 'Give the set a name',
  'too-long': `A name can be at most ${MAX_NAME_LENGTH} characters long`,
  'no-room': `There is room for ${MAX_SETS} sets. Delete one first`,
  'not-saved': 'This set was not saved. Storage is full or blocked, or the app needs an update.',
};

export function SetEditorScreen({ route }: { route: { params?: SetEditorParams } }) {
  const navigation = useNavigation();
  const sets = useStore(SetsStore);
  const { ask, dialog } = useConfirmation();
  const [original] = useState(() => sets.saved.find(({ id }) => id === route.params?.id));
  const initial = {
    name: original?.name ?? '',
    notation: original ? formatNotation(original.formula) : (route.params?.notation ?? ''),
  };
  const [fields, setFields] = useState<SetFields>(initial);
  const [errors, setErrors] = useState<SetErrors>({});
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
    toaster.show(message, 'done');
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
        if (sets.delete(id)) finish('Set deleted');
        else toaster.show("Couldn't delete the set", 'error');
      },
    });
  const bind = (field: keyof SetFields) => ({
    value: fields[field],
    onSubmitEditing: save,
    onChangeText(text: string) {
      setFields((previous) => ({ ...previous, [field]: text }));
      setErrors((previous) => ({ ...previous, [field]: undefined }));
    },
  });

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
      footer={
        <>
          {errors.set && (
            <Text role="alert" variant="caption" color="danger">
              {MESSAGES[errors.set]}
            </Text>
          )}
          <Button label="Save" kind="primary" onPress={save} />
        </>
      }
    >
      <View style={styles.form}>
        <Field
          label="Name"
          placeholder="Fireball"
          autoFocus={!original}
          error={errors.name && MESSAGES[errors.name]}
          {...bind('name')}
        />
        <NotationField
          label="Dice"
          placeholder="8d6 fire"
          wasSubmitted={errors.notation !== undefined}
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
