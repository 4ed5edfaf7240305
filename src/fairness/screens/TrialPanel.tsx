import { observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRoot } from '../../app/context';
import type { DieType } from '../../dice/dieType';
import { Announcement } from '../../ui/Announcement';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { colors } from '../../ui/theme';
import { TRIAL_ROLLS, Trial } from '../trial';
import { Findings } from './Findings';

export const TrialPanel = observer(({ type }: { type: DieType }) => {
  const { random } = useRoot().services;
  const [trial] = useState(() => new Trial(type, random));
  useEffect(() => () => trial.cancel(), [trial]);
  const { running, rolled } = trial;
  return (
    <>
      <Text color="muted">
        Real throws with the same physics, unseen. They are kept out of History and your counts.
      </Text>
      <Button
        label={running ? 'Cancel' : `Run ${TRIAL_ROLLS.toLocaleString()} rolls of a ${type}`}
        kind={running ? 'secondary' : 'primary'}
        onPress={() => (running ? trial.cancel() : trial.start())}
      />
      {running && (
        <View
          accessible
          role="progressbar"
          aria-label="Rolls done"
          aria-valuemin={0}
          aria-valuemax={TRIAL_ROLLS}
          aria-valuenow={rolled}
          style={styles.track}
        >
          <View style={[styles.done, { width: `${(100 * rolled) / TRIAL_ROLLS}%` }]} />
        </View>
      )}
      {rolled > 0 && <Findings type={type} counts={trial.counts} />}
      <Announcement text={rolled === TRIAL_ROLLS ? 'The test is finished' : undefined} />
    </>
  );
});

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: 3, overflow: 'hidden', backgroundColor: colors.pressed },
  done: { height: '100%', backgroundColor: colors.accent },
});
