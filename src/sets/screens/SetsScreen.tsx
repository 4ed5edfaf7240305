import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { formatNotation } from '../../dice/notation/format';
import { toaster } from '../../platform/toaster';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Heading } from '../../ui/Heading';
import { IconButton } from '../../ui/IconButton';
import { ArrowDown, ArrowUp, Bookmark, Plus } from '../../ui/icons';
import { Page } from '../../ui/Page';
import { Row } from '../../ui/Row';
import { useStore } from '../../ui/stores';
import { Text } from '../../ui/Text';
import { colors, space } from '../../ui/theme';
import { wrapBetweenDice } from '../../ui/wrapBetweenDice';
import { SetsStore } from '../sets';

export const SetsScreen = observer(() => {
  const navigation = useNavigation();
  const sets = useStore(SetsStore);
  const { saved, recent } = sets;
  const move = (id: string, places: number) =>
    sets.move(id, places) || toaster.show("Couldn't save the new order", 'error');
  return (
    <Page
      title="Sets"
      footer={
        <Button
          label="New set"
          kind="primary"
          icon={Plus}
          onPress={() => navigation.navigate('SetEditor')}
        />
      }
    >
      {saved.length === 0 && (
        <EmptyState
          icon={Bookmark}
          title="No saved sets"
          message="Name a handful that you roll often, like Fireball for 8d6. One tap on the table then rolls it."
        />
      )}
      {saved.map(({ id, name, formula }, index) => (
        <View key={id} style={styles.set}>
          <Row
            testID="set-row"
            title={name}
            detail={wrapBetweenDice(formatNotation(formula))}
            aria-label={`Edit ${name} ${formatNotation(formula)}`}
            onPress={() => navigation.navigate('SetEditor', { id })}
            style={styles.name}
          />
          <IconButton
            icon={ArrowUp}
            label={`Move ${name} up`}
            disabled={index === 0}
            onPress={() => move(id, -1)}
          />
          <IconButton
            icon={ArrowDown}
            label={`Move ${name} down`}
            disabled={index === saved.length - 1}
            onPress={() => move(id, 1)}
          />
        </View>
      ))}
      {recent.length > 0 && <Heading>Recent</Heading>}
      {recent.map(formatNotation).map((notation) => (
        <Row
          key={notation}
          title={wrapBetweenDice(notation)}
          aria-label={`${notation}: save as a set`}
          trailing={
            <Text variant="label" color="accent">
              Save
            </Text>
          }
          onPress={() => navigation.navigate('SetEditor', { notation })}
        />
      ))}
    </Page>
  );
});

const styles = StyleSheet.create({
  set: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.line,
  },
  name: { flex: 1, borderBottomWidth: 0, paddingRight: space.s },
});
