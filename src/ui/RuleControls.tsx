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
} from '../dice/choices';
import { type Formula, diceTermsOf } from '../dice/formula';
import { formatNotation } from '../dice/notation/format';
import { Choice } from './Choice';
import { Stepper } from './Stepper';
import { SwitchRow } from './SwitchRow';
import { Text } from './Text';
import { space } from './theme';
import { Tile, Tiles } from './Tiles';
import { signed } from './words/reading';

// The buttons that set a formula's rules, on Table and in the set editor.

interface Props {
  formula: Formula;
  onChange: (formula: Formula) => void;
}

const NAMES: Record<ReadingChoice, string> = {
  sum: 'Sum',
  highest: 'Highest',
  lowest: 'Lowest',
  'drop-lowest': 'Drop lowest',
};

export function ReadingChoices({ formula, onChange }: Props) {
  const isInUse = (other: Formula) => formatNotation(other) === formatNotation(formula);
  const choices = choicesFor(formula);
  const targets = hitTargetsFor(formula);
  return (
    <View style={styles.choices}>
      <Choice
        label="Reading"
        columns={choices.length > 3 ? 2 : undefined}
        options={choices.map((value) => ({ value, label: NAMES[value] }))}
        value={choices.find((choice) => isInUse(withChoice(formula, choice)))}
        onChange={(choice) => onChange(withChoice(formula, choice))}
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
                onPress={() => onChange(withHits(formula, least))}
              />
            ))}
          </Tiles>
        </>
      )}
    </View>
  );
}

export function BonusStepper({ formula, onChange }: Props) {
  return (
    <Stepper
      title="Bonus"
      text={signed(bonusOf(formula))}
      onStep={(step) => onChange(withBonus(formula, bonusOf(formula) + step))}
    />
  );
}

export function ThrowSwitches({ formula, onChange }: Props) {
  const dice = diceTermsOf(formula.terms);
  return (
    <>
      <SwitchRow
        title="Explode"
        detail="A top face is thrown again, and both count"
        value={dice.some(({ explode }) => explode)}
        onChange={(wanted) => onChange(withExplosions(formula, wanted))}
      />
      <SwitchRow
        title="Re-roll 1s"
        detail="A lowest face is thrown once more"
        value={dice.some(({ reroll }) => reroll)}
        onChange={(wanted) => onChange(withRerolls(formula, wanted))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  choices: { gap: space.s, paddingHorizontal: space.l },
});
