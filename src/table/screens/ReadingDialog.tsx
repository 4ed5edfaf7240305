import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  type ReadingChoice,
  bonusOf,
  choicesFor,
  hitTargetsFor,
  withBonus,
  withChoice,
  withExplosions,
  withHits,
  withRerolls,
} from '../../dice/choices';
import { type Formula, diceTermsOf } from '../../dice/formula';
import { formatNotation } from '../../dice/notation/format';
import { readingOf } from '../../dice/readings';
import { SetsStore } from '../../sets/sets';
import { Button } from '../../ui/Button';
import { Choice } from '../../ui/Choice';
import { Dialog } from '../../ui/Dialog';
import { Stepper } from '../../ui/Stepper';
import { useStore } from '../../ui/stores';
import { SwitchRow } from '../../ui/SwitchRow';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { Tile, Tiles } from '../../ui/Tiles';
import { formatReading, labelReading, signed } from '../../ui/words/reading';
import { TableStore } from '../table';

const NAMES: Record<ReadingChoice, string> = {
  sum: 'Sum',
  highest: 'Highest',
  lowest: 'Lowest',
  'drop-lowest': 'Drop lowest',
};

/** The readings that suit the dice on the table. Each applies at once. */
export const ReadingDialog = observer(({ onClose }: { onClose: () => void }) => {
  const table = useStore(TableStore);
  const sets = useStore(SetsStore);
  const { formula } = table.handful;
  const [atFirst] = useState(formula);
  const dice = diceTermsOf(formula.terms);
  const isInUse = (other: Formula) => formatNotation(other) === formatNotation(formula);
  const choices = choicesFor(formula);
  const targets = hitTargetsFor(formula);
  const roll = table.status === 'settled' ? table.lastRoll : undefined;
  const reading = roll && readingOf(roll);

  function close() {
    if (!isInUse(atFirst)) sets.noteHandful(formula);
    onClose();
  }

  return (
    <Dialog
      title={reading ? `${labelReading(reading)}: ${formatReading(reading)}` : 'Read the dice as'}
      onDismiss={close}
      buttons={<Button label="Done" kind="primary" onPress={close} style={styles.done} />}
    >
      <View style={styles.choices}>
        <Choice
          label="Reading"
          columns={choices.length > 3 ? 2 : undefined}
          options={choices.map((value) => ({ value, label: NAMES[value] }))}
          value={choices.find((choice) => isInUse(withChoice(formula, choice)))}
          onChange={(choice) => table.setRule(withChoice(formula, choice))}
        />
        {targets.length > 0 && (
          <>
            <Text>Hits on</Text>
            <Tiles role="radiogroup" aria-label="Hits on">
              {targets.map((least) => (
                <Tile
                  key={least}
                  columns={5}
                  aria-label={`Hits on ${least}+`}
                  label={`${least}+`}
                  chosen={isInUse(withHits(formula, least))}
                  onPress={() => table.setRule(withHits(formula, least))}
                />
              ))}
            </Tiles>
          </>
        )}
      </View>
      <Stepper
        title="Bonus"
        text={signed(bonusOf(formula))}
        onStep={(step) => table.setRule(withBonus(formula, bonusOf(formula) + step))}
      />
      <SwitchRow
        title="Explode"
        detail="A top face is thrown again, and both count"
        value={dice.some(({ explode }) => explode)}
        onChange={(wanted) => table.setRule(withExplosions(formula, wanted))}
      />
      <SwitchRow
        title="Re-roll 1s"
        detail="Once, from the next roll on"
        value={dice.some(({ reroll }) => reroll)}
        onChange={(wanted) => table.setRule(withRerolls(formula, wanted))}
      />
    </Dialog>
  );
});

const styles = StyleSheet.create({
  choices: { gap: space.s, paddingHorizontal: space.l },
  done: { flexGrow: 1 },
});
