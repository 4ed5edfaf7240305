import { observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Formula } from '../../dice/formula';
import { formatNotation } from '../../dice/notation/format';
import type { Faces } from '../../dice/readDie';
import { EmptyState } from '../../ui/EmptyState';
import { Chart } from '../../ui/icons';
import { Page } from '../../ui/Page';
import { useStore } from '../../ui/stores';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { wrapBetweenDice } from '../../ui/wrapBetweenDice';
import { Calculation } from '../calculation';
import { LuckStore } from '../luck';
import { Distribution } from './Distribution';
import { TonightsLuck } from './TonightsLuck';

/** The roll that odds are asked for. */
export interface Subject {
  name?: string;
  formula: Formula;
  /** By slot: a held die's faces, or none. */
  held: readonly Faces[];
  /** The readings of the last such roll. */
  last: readonly number[];
}

export function OddsScreen({ subject }: { subject: Subject | undefined }) {
  return (
    <Page title="Odds">
      {subject ? (
        <OddsOf {...subject} />
      ) : (
        <EmptyState
          icon={Chart}
          title="No dice"
          message="Put dice on the table, or open a set, to see the chance of each result."
        />
      )}
    </Page>
  );
}

const OddsOf = observer(({ name, formula, held, last }: Subject) => {
  const luck = useStore(LuckStore);
  const [calculation] = useState(() => new Calculation(formula, held));
  useEffect(() => calculation.finish(), [calculation]);
  const { result } = calculation;
  const withHeld = formula.repeat === 1 && held.some(({ length }) => length > 0);
  const run = withHeld ? undefined : luck.runOf(formula);
  const notation = wrapBetweenDice(formatNotation(formula));

  return (
    <>
      <View style={styles.subject}>
        <Text variant="heading">{name ?? notation}</Text>
        {name !== undefined && <Text color="muted">{notation}</Text>}
        {withHeld && <Text color="muted">The held dice keep their faces</Text>}
        {formula.repeat > 1 && <Text color="muted">For each of its results</Text>}
      </View>
      {result === 'working' ? (
        <EmptyState icon={Chart} title="Working it out…" message="This roll has many outcomes." />
      ) : result === 'too-large' ? (
        <EmptyState
          icon={Chart}
          title="Too many outcomes"
          message="This roll has over a million results, or too many ways to reach them. Try fewer or smaller dice."
        />
      ) : (
        <>
          <Distribution odds={result} last={last} counts={run?.counts} />
          {run && <TonightsLuck odds={result} run={run} />}
        </>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  subject: { paddingHorizontal: space.l },
});
