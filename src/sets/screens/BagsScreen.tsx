import { StackActions, useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { toaster } from '../../platform/toaster';
import { Button } from '../../ui/Button';
import { Heading } from '../../ui/Heading';
import { IconButton } from '../../ui/IconButton';
import { Check, Paste, Pencil, Plus, Trash } from '../../ui/icons';
import { Page } from '../../ui/Page';
import { Row } from '../../ui/Row';
import { useStore } from '../../ui/stores';
import { Text } from '../../ui/Text';
import { colors, space } from '../../ui/theme';
import { useConfirmation } from '../../ui/useConfirmation';
import { counted } from '../../ui/words/counted';
import type { Bag } from '../format';
import { MAX_BAGS, SetsStore } from '../sets';
import { type Starter, setsOf } from '../starters';
import { BagNameDialog } from './BagNameDialog';
import { StarterList } from './StarterList';
import { MESSAGES, nameOfBag, titleOfBags } from './words';

/** Every bag, and the ways to get another. */
export const BagsScreen = observer(() => {
  const navigation = useNavigation();
  const sets = useStore(SetsStore);
  const { ask, dialog } = useConfirmation();
  const [naming, setNaming] = useState<{ bag?: Bag }>();
  const isFull = !sets.hasRoomForBag;

  function addStarter(starter: Starter) {
    if (sets.addBag(starter.name, setsOf(starter))) navigation.dispatch(StackActions.popToTop());
    else toaster.show("Couldn't save the bag", 'error');
  }
  const askToDelete = (bag: Bag) =>
    ask({
      title: 'Delete this bag?',
      message: `“${nameOfBag(bag)}” goes, with its ${counted(bag.saved.length, 'set')}. Its rolls stay in History.`,
      action: 'Delete',
      onConfirm: () => sets.deleteBag(bag.id) || toaster.show("Couldn't delete the bag", 'error'),
    });

  return (
    <Page
      title={titleOfBags(sets)}
      actions={
        <IconButton
          icon={Paste}
          label="Import a bag"
          onPress={() => navigation.navigate('Import')}
        />
      }
      footer={
        <Button
          label="New bag"
          kind="primary"
          icon={Plus}
          disabled={isFull}
          onPress={() => setNaming({})}
        />
      }
    >
      <Text color="muted" style={styles.about}>
        {isFull
          ? MESSAGES['no-bag']
          : `Keep a bag of sets for each character or game, up to ${MAX_BAGS}.`}
      </Text>
      {sets.bags.map((bag) => {
        const name = nameOfBag(bag);
        const inUse = bag === sets.bag;
        return (
          <View key={bag.id} style={styles.bag}>
            <Row
              testID="bag-row"
              title={name}
              detail={`${counted(bag.saved.length, 'set')}${inUse ? ' · In use' : ''}`}
              trailing={inUse && <Check size={22} color={colors.accent} />}
              onPress={() => {
                sets.switchTo(bag.id);
                navigation.goBack();
              }}
              style={styles.name}
            />
            <IconButton
              icon={Pencil}
              label={`Rename ${name}`}
              color="muted"
              onPress={() => setNaming({ bag })}
            />
            <IconButton
              icon={Trash}
              label={`Delete ${name}`}
              color="muted"
              disabled={sets.bags.length === 1 && !bag.name && bag.saved.length === 0}
              onPress={() => askToDelete(bag)}
            />
          </View>
        );
      })}
      <Heading>Starter bags</Heading>
      <StarterList disabled={isFull} onPick={addStarter} />
      {naming && (
        <BagNameDialog
          title={naming.bag ? 'Rename bag' : 'New bag'}
          initial={naming.bag ? nameOfBag(naming.bag) : ''}
          onSave={(name) =>
            naming.bag ? sets.renameBag(naming.bag.id, name) : sets.addBag(name, [])
          }
          onClose={() => setNaming(undefined)}
        />
      )}
      {dialog}
    </Page>
  );
});

const styles = StyleSheet.create({
  about: { paddingHorizontal: space.l, paddingBottom: space.s },
  bag: {
    flexDirection: 'row',
    paddingRight: space.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.line,
  },
  name: { flex: 1, borderBottomWidth: 0, paddingRight: space.s },
});
