import { StackActions, useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { toaster } from '../../platform/toaster';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/Field';
import { Page } from '../../ui/Page';
import { useStore } from '../../ui/stores';
import { SwitchRow } from '../../ui/SwitchRow';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { useUnsavedGuard } from '../../ui/useUnsavedGuard';
import { counted } from '../../ui/words/counted';
import { freeName } from '../names';
import { MAX_BAGS, MAX_SETS, SetsStore } from '../sets';
import { MAX_PASTED, readBag } from '../text/bagText';
import { isTaken, planImport } from '../text/importPlan';
import { ImportPreview } from './ImportPreview';
import { MESSAGES, nameOfBag } from './words';

const LIMIT = `${counted(MAX_PASTED.lines, 'line')} or ${counted(MAX_PASTED.characters, 'character')}`;

/** Takes sets from pasted text, and shows beforehand what it will do with each line. */
export const ImportScreen = observer(() => {
  const navigation = useNavigation();
  const sets = useStore(SetsStore);
  const [text, setText] = useState('');
  const [wantsNewBag, setWantsNewBag] = useState<boolean>();
  const [mayReplace, setMayReplace] = useState(false);
  const [failed, setFailed] = useState(false);
  const guard = useUnsavedGuard(text.trim() !== '', 'These sets have not been added.');

  const pasted = useMemo(() => readBag(text), [text]);
  const { title, lines = [] } = pasted ?? {};
  const { bag, bags, saved, hasRoomForBag } = sets;
  const asNewBag = hasRoomForBag && (wantsNewBag ?? title !== undefined);
  const newName = freeName(
    title ?? 'Imported',
    bags.map(({ name }) => name),
  );
  const read = lines.flatMap(({ set }) => set ?? []);
  const inBag = asNewBag ? [] : saved;
  const plan = planImport(read, inBag, mayReplace);
  const taken = plan.filter(isTaken);
  const namesakes = planImport(read, inBag, true).filter(({ fate }) => fate === 'replaces');

  function add() {
    if (guard.isLeaving) return;
    if (!(asNewBag ? sets.addBag(newName, taken) : sets.put(taken))) return setFailed(true);
    toaster.show(`${counted(taken.length, 'set')} added`, 'done');
    guard.leaveBy(() => navigation.dispatch(StackActions.popToTop()));
  }

  return (
    <Page
      title="Import"
      footer={
        <>
          {failed && (
            <Text role="alert" variant="caption" color="danger">
              {MESSAGES['not-saved']}
            </Text>
          )}
          <Button
            testID="import"
            label={taken.length > 0 ? `Add ${counted(taken.length, 'set')}` : 'Add sets'}
            kind="primary"
            disabled={taken.length === 0}
            onPress={add}
          />
        </>
      }
    >
      <View style={styles.form}>
        <Field
          testID="pasted"
          label="Paste your sets"
          placeholder={'Longsword: 1d8+3\nFireball: 8d6 fire'}
          hint={`Up to ${MAX_SETS} sets: one a line, or two spreadsheet columns`}
          error={pasted ? undefined : `That is too long. Paste at most ${LIMIT}`}
          multiline
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          value={text}
          onChangeText={setText}
          style={styles.text}
        />
      </View>
      {read.length > 0 &&
        (hasRoomForBag ? (
          <SwitchRow
            title="Make a new bag"
            detail={`The sets go into “${asNewBag ? newName : nameOfBag(bag)}”`}
            value={asNewBag}
            onChange={setWantsNewBag}
          />
        ) : (
          <Text color="muted" style={styles.form}>
            {`You have all ${MAX_BAGS} bags, so the sets go into “${nameOfBag(bag)}”.`}
          </Text>
        ))}
      {namesakes.length > 0 && (
        <SwitchRow
          title={`Replace ${counted(namesakes.length, 'set')} of the same name`}
          detail={mayReplace ? 'Their old dice are lost' : 'Otherwise both are kept'}
          value={mayReplace}
          onChange={setMayReplace}
        />
      )}
      <ImportPreview lines={lines} plan={plan} />
      {guard.dialog}
    </Page>
  );
});

const styles = StyleSheet.create({
  form: { paddingHorizontal: space.l, paddingVertical: space.s },
  text: { height: 140, textAlignVertical: 'top' },
});
