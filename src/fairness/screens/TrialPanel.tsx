import { observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DieType } from '../../dice/dieType';
import { secureRandom } from '../../platform/secureRandom';
import { toaster } from '../../platform/toaster';
import { Announcement } from '../../ui/Announcement';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { colors } from '../../ui/theme';
import { expectedBand } from '../band';
import { TRIAL_ROLLS, Trial } from '../trial';
import { Findings } from './Findings';
import { Histogram } from './Histogram';

export const TrialPanel = observer(({ type }: { type: DieType }) => {
  const [trial] = useState(() => new Trial(type, secureRandom, toaster));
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
      {rolled > 0 && running && (
        <Histogram counts={trial.counts} band={expectedBand(trial.counts)} />
      )}
      {rolled > 0 && !running && <Findings type={type} counts={trial.counts} />}
      <Announcement text={rolled === TRIAL_ROLLS ? 'The test is finished' : undefined} />
    </>
  );
});

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: 3, overflow: 'hidden', backgroundColor: colors.pressed },
  done: { height: '100%', backgroundColor: colors.accent },
});
