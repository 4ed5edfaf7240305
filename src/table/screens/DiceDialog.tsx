import { observer } from 'mobx-react-lite';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { DieIcon } from '../../ui/DieIcon';
import { IconButton } from '../../ui/IconButton';
import { Trash } from '../../ui/icons';
import { Row } from '../../ui/Row';
import { useStore } from '../../ui/stores';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { TableStore } from '../table';

/** Every die as a row of buttons: what a tap and a long-press in the tray do, without the tray. */
export const DiceDialog = observer(({ onClose }: { onClose: () => void }) => {
  const table = useStore(TableStore);
  return (
    <Dialog
      title="Dice on the table"
      onDismiss={onClose}
      buttons={<Button label="Done" kind="primary" onPress={onClose} style={styles.done} />}
    >
      <Text variant="caption" color="muted" style={styles.tip}>
        A held die keeps its number and sits out later throws. In the tray, long-press a die to hold
        it, or tap it to remove it.
      </Text>
      {table.dice.map(({ id, type, value, held }) => {
        const shown = table.rolling && !held ? undefined : value;
        const name = shown === undefined ? type : `${type}: ${shown}`;
        const verb = held ? 'Return' : 'Hold';
        return (
          <Row
            key={id}
            title={name}
            leading={<DieIcon type={type} size={28} color={held ? 'accent' : 'muted'} />}
            trailing={
              <>
                <Button
                  label={verb}
                  aria-label={`${verb} ${name}`}
                  kind={held ? 'primary' : 'secondary'}
                  maxScale={1.3}
                  disabled={shown === undefined}
                  onPress={() => (held ? table.tap(id) : table.hold([id]))}
                  style={styles.hold}
                />
                <IconButton
                  icon={Trash}
                  label={`Remove ${name}`}
                  onPress={() => table.remove([id])}
                />
              </>
            }
            style={styles.row}
          />
        );
      })}
    </Dialog>
  );
});

const styles = StyleSheet.create({
  tip: { paddingHorizontal: space.l, paddingBottom: space.s },
  row: { gap: space.s, paddingRight: space.s, paddingVertical: space.xs },
  hold: { minWidth: 76 },
  done: { flexGrow: 1 },
});
