import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import type { DieResult } from '../../dice/result';
import { type Roll, combinedTotal } from '../../dice/roll';
import { share } from '../../platform/share';
import { skinById } from '../../skins/skins';
import { Button } from '../../ui/Button';
import { DieIcon } from '../../ui/DieIcon';
import { EmptyState } from '../../ui/EmptyState';
import { Heading } from '../../ui/Heading';
import { IconButton } from '../../ui/IconButton';
import { Bookmark, Dices, Share } from '../../ui/icons';
import { Page } from '../../ui/Page';
import { Row } from '../../ui/Row';
import { useStore } from '../../ui/stores';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { formatTens, largestFirst } from '../../ui/words/breakdown';
import { formatReadings } from '../../ui/words/roll';
import { HistoryStore } from '../history';
import { formatTime, notationOf, shareText } from './rollText';
import { RollTitle } from './RollTitle';
import { useToday } from './useToday';

const TITLE = 'Roll detail';

interface Props {
  rollId: string;
  onRollAgain: (roll: Roll) => void;
}

export const RollDetailScreen = observer(({ rollId, onRollAgain }: Props) => {
  const navigation = useNavigation();
  const history = useStore(HistoryStore);
  const today = useToday();
  const roll = history.rolls.find(({ id }) => id === rollId);
  if (!roll) {
    return (
      <Page title={TITLE}>
        <EmptyState icon={Dices} title="This roll is gone" message="It is no longer in History." />
      </Page>
    );
  }

  const readings = formatReadings(roll);
  const facts = [
    formatTime(roll.createdAt, new Date(today)),
    `Rolled by ${roll.trigger}`,
    skinById(roll.skinId)?.name,
  ];

  return (
    <Page
      title={TITLE}
      actions={
        <>
          <IconButton
            icon={Bookmark}
            label="Save as a set"
            onPress={() => navigation.navigate('SetEditor', { notation: notationOf(roll) })}
          />
          <IconButton icon={Share} label="Share roll" onPress={() => share(shareText([roll]))} />
        </>
      }
      footer={<Button label="Roll again" kind="primary" onPress={() => onRollAgain(roll)} />}
    >
      <View style={styles.summary}>
        <Text variant="hero" centered>
          {roll.total}
        </Text>
        <RollTitle roll={roll} centered />
        {readings !== '' && (
          <Text color="accent" centered>
            {readings}
          </Text>
        )}
        <Text variant="caption" color="muted" centered>
          {facts.filter(Boolean).join(' · ')}
        </Text>
      </View>
      <DieRows results={roll.results} />
      {roll.held && (
        <>
          <Heading>{`Held, making ${combinedTotal(roll)} in all`}</Heading>
          <DieRows results={roll.held} />
        </>
      )}
    </Page>
  );
});

function DieRows({ results }: { results: readonly DieResult[] }) {
  return largestFirst(results)
    .flat()
    .map(({ type, value, tens, units }, index) => (
      <Row
        key={index}
        testID="die-result"
        title={type}
        detail={tens === undefined ? undefined : `Tens ${formatTens(tens)} · Units ${units}`}
        leading={<DieIcon type={type} size={34} color="accent" />}
        trailing={<Text variant="title">{value}</Text>}
      />
    ));
}

const styles = StyleSheet.create({
  summary: { gap: space.xs, padding: space.l, paddingBottom: space.xl },
});
