import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DieColor } from '../../dice/dieColor';
import { type DiceTerm, type Formula, diceTermsOf } from '../../dice/formula';
import { LIMITS } from '../../dice/notation/errors';
import { Choice } from '../../ui/Choice';
import { ColorTiles } from '../../ui/ColorTiles';
import { Field } from '../../ui/Field';
import { ReadingChoices, ThrowSwitches } from '../../ui/RuleControls';
import { Stepper } from '../../ui/Stepper';
import { SwitchRow } from '../../ui/SwitchRow';
import { space } from '../../ui/theme';
import { cleanName } from '../names';

interface Props {
  group: DiceTerm;
  color: DieColor | undefined;
  onChange: (group: DiceTerm) => void;
}

const SPARE_TENS = [
  { value: 'none', label: 'Plain' },
  { value: 'lowest', label: 'Bonus' },
  { value: 'highest', label: 'Penalty' },
] as const;

/** One group's colour, label and rules. */
export function GroupEditor({ group, color, onChange }: Props) {
  const { count, label, keep, negative, spareTens } = group;
  const [typed, setTyped] = useState('');
  const change = (changes: Partial<DiceTerm>) => onChange({ ...group, ...changes });
  const rule = {
    formula: { repeat: 1, terms: [{ ...group, negative: false }] },
    onChange: ({ terms }: Formula) => onChange({ ...diceTermsOf(terms)[0]!, negative }),
  };
  const keepingOne = { ...group, negative: false, keep: keep && { ...keep, count: 1 } };

  return (
    <>
      <View style={styles.fields}>
        <ColorTiles color={color} onChange={(chosen) => change({ label: chosen })} />
        <Field
          label="Label"
          placeholder="Like fire or attack"
          autoCapitalize="none"
          maxLength={LIMITS.labelLength}
          value={cleanName(typed) === label ? typed : (label ?? '')}
          onChangeText={(text) => {
            const allowed = text.replace(/[[\]]/g, '');
            setTyped(allowed);
            change({ label: cleanName(allowed) });
          }}
        />
        {group.sides === 100 && (
          <Choice
            label="Spare tens die"
            options={SPARE_TENS}
            value={spareTens?.end ?? 'none'}
            onChange={(end) =>
              change({ spareTens: end === 'none' ? undefined : { end, count: 1 } })
            }
          />
        )}
      </View>
      {(count > 1 || group.hit) && (
        <ReadingChoices formula={{ repeat: 1, terms: [keepingOne] }} onChange={rule.onChange} />
      )}
      {keep && count > 2 && (
        <Stepper
          title="Dice kept"
          text={String(keep.count)}
          onStep={(step) =>
            change({ keep: { ...keep, count: Math.max(1, Math.min(count, keep.count + step)) } })
          }
        />
      )}
      <ThrowSwitches {...rule} />
      <SwitchRow
        title="Subtract"
        detail="These dice are taken from the rest"
        value={negative ?? false}
        onChange={(wanted) => change({ negative: wanted })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.m, paddingHorizontal: space.l, paddingBottom: space.m },
});
