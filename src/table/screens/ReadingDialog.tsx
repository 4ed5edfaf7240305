import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { Formula } from '../../dice/formula';
import { formatNotation } from '../../dice/notation/format';
import { readingOf } from '../../dice/readings';
import { SetsStore } from '../../sets/sets';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { BonusStepper, ReadingChoices, ThrowSwitches } from '../../ui/RuleControls';
import { useStore } from '../../ui/stores';
import { formatReading, labelReading } from '../../ui/words/reading';
import { TableStore } from '../table';

/** The readings that suit the dice on the table. Each applies at once. */
export const ReadingDialog = observer(({ onClose }: { onClose: () => void }) => {
  const table = useStore(TableStore);
  const sets = useStore(SetsStore);
  const { formula } = table.handful;
  const [atFirst] = useState(formula);
  const rule = { formula, onChange: (changed: Formula) => table.setRule(changed) };
  const roll = table.status === 'settled' ? table.lastRoll : undefined;
  const reading = roll && readingOf(roll);

  function close() {
    if (formatNotation(formula) !== formatNotation(atFirst)) sets.noteHandful(formula);
    onClose();
  }

  return (
    <Dialog
      title={reading ? `${labelReading(reading)}: ${formatReading(reading)}` : 'Read the dice as'}
      onDismiss={close}
      buttons={<Button label="Done" kind="primary" onPress={close} style={styles.done} />}
    >
      <ReadingChoices {...rule} />
      <BonusStepper {...rule} />
      <ThrowSwitches {...rule} />
    </Dialog>
  );
});

const styles = StyleSheet.create({
  done: { flexGrow: 1 },
});
