import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DIE_TYPES, type DieType } from '../../dice/dieType';
import { sumOf } from '../../dice/sum';
import { toaster } from '../../platform/toaster';
import { Button } from '../../ui/Button';
import { Choice } from '../../ui/Choice';
import { Heading } from '../../ui/Heading';
import { Page } from '../../ui/Page';
import { useStore } from '../../ui/stores';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { useConfirmation } from '../../ui/useConfirmation';
import { TalliesStore, countsOf } from '../tallies';
import { Findings } from './Findings';
import { TrialPanel } from './TrialPanel';

const OPTIONS = DIE_TYPES.map((type) => ({ value: type, label: type }));

export const FairDiceScreen = observer(() => {
  const tallies = useStore(TalliesStore);
  const { ask, dialog } = useConfirmation();
  const rollsOf = (type: DieType) => sumOf(countsOf(tallies.lifetime, type));
  const mostRolled = DIE_TYPES.reduce<DieType>((a, b) => (rollsOf(b) > rollsOf(a) ? b : a), 'd20');
  const [type, setType] = useState(mostRolled);

  const askToReset = () =>
    ask({
      title: 'Reset the counts?',
      message: 'The lifetime counts of all your dice go back to zero. History is kept.',
      action: 'Reset',
      onConfirm: () => tallies.reset() || toaster.show("Couldn't reset the counts", 'error'),
    });

  return (
    <Page title="Are my dice fair?">
      <View style={styles.section}>
        <Choice label="Die" options={OPTIONS} columns={4} value={type} onChange={setType} />
      </View>

      <Heading>{`Your ${type}`}</Heading>
      <View testID="lifetime" style={styles.section}>
        <Findings type={type} counts={countsOf(tallies.lifetime, type)} />
      </View>

      <Heading>Put it to the test</Heading>
      <View testID="trial" style={styles.section}>
        <TrialPanel key={type} type={type} />
      </View>

      <Heading>Why they are fair</Heading>
      <View style={styles.section}>
        <Text color="muted">
          Before each throw, your device's secure random source decides how every die lies in the
          hand, with each way equally likely. Physics then does the rest, and never sees the
          numbers. No result is chosen first, so no flick or shake can favour a face.
        </Text>
        <Button
          label="Reset lifetime counts"
          kind="danger"
          disabled={rollsOf(mostRolled) === 0}
          onPress={askToReset}
        />
      </View>
      {dialog}
    </Page>
  );
});

const styles = StyleSheet.create({
  section: { gap: space.l, paddingHorizontal: space.l, paddingTop: space.xs },
});
