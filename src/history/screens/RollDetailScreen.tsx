import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { type Roll, formulaOf } from '../../dice/roll';
import { share } from '../../platform/share';
import { skinById } from '../../skins/skins';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { Bookmark, Dices, Share } from '../../ui/icons';
import { Page } from '../../ui/Page';
import { useStore } from '../../ui/stores';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { describeFormula } from '../../ui/words/formula';
import { remarksOn } from '../../ui/words/roll';
import { formatTime } from '../../ui/words/time';
import { HistoryStore } from '../history';
import { DieRows } from './DieRows';
import { notationOf, shareText } from './rollText';
import { RollTitle } from './RollTitle';
import { useToday } from './useToday';
import { RollFigures } from './RollFigures';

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

  const remarks = remarksOn(roll).join(' · ');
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
        <RollFigures roll={roll} size="hero" align="center" />
        <RollTitle roll={roll} centered />
        {roll.workings && (
          <Text variant="caption" centered>
            {describeFormula(formulaOf(roll))}
          </Text>
        )}
        {remarks !== '' && (
          <Text color="accent" centered>
            {remarks}
          </Text>
        )}
        <Text variant="caption" color="muted" centered>
          {facts.filter(Boolean).join(' · ')}
        </Text>
      </View>
      <DieRows roll={roll} />
    </Page>
  );
});

const styles = StyleSheet.create({
  summary: { gap: space.xs, padding: space.l, paddingBottom: space.xl },
});
