import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { observer } from 'mobx-react-lite';
import { share } from '../../platform/share';
import { toaster } from '../../platform/toaster';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { Chart, Dices, Share } from '../../ui/icons';
import { Page } from '../../ui/Page';
import { useStore } from '../../ui/stores';
import { useConfirmation } from '../../ui/useConfirmation';
import { MAX_ROLLS } from '../format';
import { HistoryStore } from '../history';
import { HistoryRow } from './HistoryRow';
import { shareText } from './rollText';
import { useToday } from './useToday';

export const HistoryScreen = observer(() => {
  const navigation = useNavigation();
  const history = useStore(HistoryStore);
  const { ask, dialog } = useConfirmation();
  const { rolls } = history;
  const today = useToday();

  if (rolls.length === 0) {
    return (
      <Page title="History">
        <EmptyState
          icon={Dices}
          title="No rolls yet"
          message={`Roll some dice on the table, and the last ${MAX_ROLLS} rolls are kept here.`}
        />
      </Page>
    );
  }

  const askToClear = () =>
    ask({
      title: 'Clear history?',
      message: 'Every roll in the list is deleted. This cannot be undone.',
      action: 'Clear',
      onConfirm: () => history.clear() || toaster.show("Couldn't clear History", 'error'),
    });

  return (
    <Page
      title="History"
      scrollsItself
      actions={
        <>
          <IconButton
            icon={Chart}
            label="Are my dice fair?"
            onPress={() => navigation.navigate('FairDice')}
          />
          <IconButton icon={Share} label="Share history" onPress={() => share(shareText(rolls))} />
        </>
      }
      footer={<Button label="Clear history" kind="danger" onPress={askToClear} />}
    >
      <FlashList
        data={rolls}
        keyExtractor={(roll) => roll.id}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => (
          <HistoryRow
            roll={item}
            today={today}
            onPress={() => navigation.navigate('RollDetail', { id: item.id })}
          />
        )}
      />
      {dialog}
    </Page>
  );
});
