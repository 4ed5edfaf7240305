import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Formula } from '../../dice/formula';
import { NO_FORMULA } from '../../dice/handful';
import { formatNotation } from '../../dice/notation/format';
import { parseNotation } from '../../dice/notation/parse';
import { toaster } from '../../platform/toaster';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Percent, Trash } from '../../ui/icons';
import { NotationField } from '../../ui/NotationField';
import { Page } from '../../ui/Page';
import { useStore } from '../../ui/stores';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { useUnsavedGuard } from '../../ui/useUnsavedGuard';
import { describeNotationError } from '../../ui/words/notationError';
import { type SavedSet, type SetErrors, SetsStore } from '../sets';
import { Builder } from './Builder';
import { NameField } from './NameField';
import { MESSAGES } from './words';

interface Props {
  /** Of the set to edit. */
  id: string | undefined;
  /** What a new set starts from. */
  start: Formula;
}

export function SetEditorScreen({ id, start }: Props) {
  const navigation = useNavigation();
  const sets = useStore(SetsStore);
  const [original] = useState(() => sets.saved.find((set) => set.id === id));
  // What the buttons work on: the last notation that could be read.
  const [built, setBuilt] = useState(original?.formula ?? start);
  const [initial] = useState({ name: original?.name ?? '', notation: formatNotation(built) });
  const [name, setName] = useState(initial.name);
  const [notation, setNotation] = useState(initial.notation);
  const [errors, setErrors] = useState<SetErrors>(
    !original && !sets.hasRoomForSet ? { set: 'no-room' } : {},
  );
  const { ask, dialog, isLeaving, leaveBy } = useUnsavedGuard(
    name !== initial.name || notation !== initial.notation,
    'This set has changes that are not saved.',
  );

  function write(text: string, formula = parseNotation(text).formula) {
    setNotation(text);
    setBuilt(formula ?? (text.trim() ? built : NO_FORMULA));
    setErrors({ ...errors, notation: undefined });
  }
  /** A button neither writes faulty notation nor overwrites it. */
  function build(formula: Formula) {
    const text = formatNotation(formula);
    const [error] = [notation.trim(), text].flatMap(
      (each) => (each && parseNotation(each).error) || [],
    );
    if (error) toaster.show(describeNotationError(error), 'error');
    else write(text, formula);
  }
  function finish(message: string) {
    toaster.show(message, 'done');
    leaveBy(() => navigation.goBack());
  }
  function save() {
    if (isLeaving) return;
    const problems = sets.save({ name, notation }, original?.id);
    if (problems) setErrors(problems);
    else finish('Set saved');
  }
  const askToDelete = (set: SavedSet) =>
    ask({
      title: 'Delete this set?',
      message: `“${set.name ?? set.notation}” leaves the table's row of sets. Its rolls stay in History.`,
      action: 'Delete',
      onConfirm() {
        if (sets.delete(set.id)) finish('Set deleted');
        else toaster.show("Couldn't delete the set", 'error');
      },
    });

  return (
    <Page
      title={original ? 'Edit set' : 'New set'}
      actions={
        <>
          <IconButton
            icon={Percent}
            label="Odds"
            disabled={!parseNotation(notation).formula}
            onPress={() => navigation.navigate('Odds', { notation, ...(id && { setId: id }) })}
          />
          {original && (
            <IconButton
              icon={Trash}
              label="Delete set"
              color="danger"
              onPress={() => askToDelete(original)}
            />
          )}
        </>
      }
      footer={
        <>
          {errors.set && (
            <Text role="alert" variant="caption" color="danger">
              {MESSAGES[errors.set]}
            </Text>
          )}
          <Button testID="save-set" label="Save" kind="primary" onPress={save} />
        </>
      }
    >
      <View style={styles.form}>
        <NameField
          optional
          placeholder="Fireball"
          value={name}
          onChangeText={setName}
          onSubmitEditing={save}
        />
        <NotationField
          label="Dice"
          placeholder="8d6 fire"
          noteLines={3}
          wasSubmitted={errors.notation !== undefined}
          value={notation}
          onChangeText={(text) => write(text)}
          onSubmitEditing={save}
        />
      </View>
      <Builder formula={built} onChange={build} />
      {dialog}
    </Page>
  );
}

const styles = StyleSheet.create({
  form: { gap: space.m, paddingHorizontal: space.l, paddingVertical: space.s },
});
