import { StyleSheet, View } from 'react-native';
import { IconButton } from './IconButton';
import { Minus, Plus } from './icons';
import { Row } from './Row';
import { Text } from './Text';
import { colors } from './theme';

interface Props {
  title: string;
  /** The present value. */
  text: string;
  onStep: (step: 1 | -1) => void;
}

export function Stepper({ title, text, onStep }: Props) {
  return (
    <Row
      title={title}
      trailing={
        <View style={styles.stepper}>
          <IconButton
            icon={Minus}
            label={`Lower ${title.toLowerCase()} from ${text}`}
            countsTaps
            onPress={() => onStep(-1)}
            style={styles.button}
          />
          <Text variant="label" maxScale={1.3} centered style={styles.value}>
            {text}
          </Text>
          <IconButton
            icon={Plus}
            label={`Raise ${title.toLowerCase()} from ${text}`}
            countsTaps
            onPress={() => onStep(1)}
            style={styles.button}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  button: { backgroundColor: colors.raised },
  value: { minWidth: 44 },
});
