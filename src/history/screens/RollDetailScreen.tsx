import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { useRoot } from '../../app/context';
import type { ScreenProps } from '../../app/navigation/routes';
import { formatTens, largestFirst } from '../../dice/breakdown';
import { formatReadings } from '../../dice/readings';
import type { DieResult } from '../../dice/result';
import { combinedTotal } from '../../dice/roll';
import { skinById } from '../../skins/skins';
import { Button } from '../../ui/Button';
import { DieIcon } from '../../ui/DieIcon';
import { EmptyState } from '../../ui/EmptyState';
import { Heading } from '../../ui/Heading';
import { IconButton } from '../../ui/IconButton';
import { Bookmark, Dices, Share } from '../../ui/icons';
import { Page } from '../../ui/Page';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { formatTime, notationOf, shareText, titleOf } from './rollText';

const TITLE = 'Roll detail';

export const RollDetailScreen = observer(({ navigation, route }: ScreenProps<'RollDetail'>) => {
  const { history, table, share } = useRoot();
  const roll = history.rolls.find(({ id }) => id === route.params.id);
  if (!roll) {
    return (
      <Page title={TITLE}>
        <EmptyState icon={Dices} title="This roll is gone" message="It is no longer in History." />
      </Page>
    );
  }

  const rollAgain = () => {
    navigation.popTo('Table');
    table.rollSet(
      roll.results.map(({ type }) => type),
      roll.name,
    );
  };
  const readings = formatReadings(roll);
  const facts = [
    formatTime(roll.createdAt),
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
      footer={<Button label="Roll again" kind="primary" onPress={rollAgain} />}
    >
      <View style={styles.summary}>
        <Text variant="hero" centered>
          {roll.total}
        </Text>
        <Text variant="label" centered>
          {titleOf(roll)}
        </Text>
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
