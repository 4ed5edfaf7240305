import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { DIE_TYPES, MAX_BODIES, countBodies, sidesOf } from '../../dice/dieType';
import { type Formula, diceTermsOf, typesOf } from '../../dice/formula';
import { colorsOf } from '../../dice/groups';
import { formatNotation, formatTerm } from '../../dice/notation/format';
import type { Sides } from '../../dice/sides';
import { Choice } from '../../ui/Choice';
import { ChevronDown, ChevronUp } from '../../ui/icons';
import { Row } from '../../ui/Row';
import { BonusStepper } from '../../ui/RuleControls';
import { StepButtons, Stepper } from '../../ui/Stepper';
import { Text } from '../../ui/Text';
import { colors, groupColors, radius, space } from '../../ui/theme';
import { Tile, Tiles } from '../../ui/Tiles';
import { SYMBOLS } from '../../ui/words/breakdown';
import { withCombination, withDie, withGroup } from '../building';
import { GroupEditor } from './GroupEditor';

interface Props {
  formula: Formula;
  onChange: (formula: Formula) => void;
}

const SIDES: readonly Sides[] = [...DIE_TYPES.map(sidesOf), 3, 'F'];

const COMBINATIONS = [
  { value: 'sum', label: 'Add up' },
  { value: 'highest', label: 'Best' },
  { value: 'lowest', label: 'Worst' },
] as const;

/** Builds a formula with buttons: its groups of dice, and then what applies to them all. */
export function Builder({ formula, onChange }: Props) {
  const [openAt, setOpenAt] = useState<number>();
  const groups = diceTermsOf(formula.terms);
  const tints = colorsOf(formula);
  const notation = formatNotation(formula);

  return (
    <>
      <View style={styles.section}>
        <Text variant="label">
          Or tap to add dice
          <Text variant="caption" color="muted">
            {`  ${countBodies(typesOf(formula))} of ${MAX_BODIES}`}
          </Text>
        </Text>
        <Tiles>
          {SIDES.map((sides) => (
            <Tile
              key={sides}
              testID={`build-d${sides}`}
              columns={5}
              role="button"
              aria-checked={undefined}
              aria-label={`Add a d${sides}`}
              label={`d${sides}`}
              chosen={false}
              countsTaps
              onPress={() => {
                Keyboard.dismiss();
                onChange(withDie(formula, sides));
              }}
            />
          ))}
        </Tiles>
        {groups.map((group, index) => {
          const isOpen = index === openAt;
          const color = tints.get(group.label);
          const Chevron = isOpen ? ChevronUp : ChevronDown;
          return (
            <View key={index} testID="group" style={styles.group}>
              <View style={styles.header}>
                <Row
                  aria-expanded={isOpen}
                  leading={<Chevron size={20} color={colors.muted} />}
                  title={(group.negative ? '−' : '') + formatTerm({ ...group, label: undefined })}
                  detail={
                    color ? (
                      <Text
                        variant="caption"
                        style={{ color: groupColors[color] }}
                      >{`${SYMBOLS[color]} ${group.label}`}</Text>
                    ) : (
                      'Colour and rules'
                    )
                  }
                  trailing={false}
                  onPress={() => setOpenAt(isOpen ? undefined : index)}
                  style={styles.name}
                />
                <StepButtons
                  title={`The number of d${group.sides}`}
                  text={String(group.count)}
                  isLastStep={group.count === 1}
                  onStep={(step) => {
                    const count = group.count + step;
                    if (count === 0) setOpenAt(undefined);
                    onChange(withGroup(formula, group, { ...group, count }));
                  }}
                />
              </View>
              {isOpen && (
                <GroupEditor
                  group={group}
                  color={color}
                  onChange={(changed) => onChange(withGroup(formula, group, changed))}
                />
              )}
            </View>
          );
        })}
        {groups.filter(({ negative }) => !negative).length > 1 && (
          <>
            <Text variant="label">Of these groups</Text>
            <Choice
              label="Of these groups"
              options={COMBINATIONS}
              value={COMBINATIONS.map(({ value }) => value).find(
                (each) => formatNotation(withCombination(formula, each)) === notation,
              )}
              onChange={(each) => onChange(withCombination(formula, each))}
            />
          </>
        )}
      </View>
      {groups.length > 0 && (
        <>
          <BonusStepper formula={formula} onChange={onChange} />
          <Stepper
            title="Results"
            detail="The same roll several times over"
            text={`${formula.repeat}×`}
            onStep={(step) => onChange({ ...formula, repeat: Math.max(1, formula.repeat + step) })}
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.s, paddingHorizontal: space.l, paddingBottom: space.s },
  group: {
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.panel,
    overflow: 'hidden',
  },
  header: { flexDirection: 'row', paddingRight: space.s },
  name: { flex: 1, gap: space.s, borderBottomWidth: 0, paddingHorizontal: space.s },
});
