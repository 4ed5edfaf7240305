import { StyleSheet, View } from 'react-native';
import { IconButton } from './IconButton';
import { Minus, Plus } from './icons';
import { Row } from './Row';
import { Text } from './Text';
import { colors, space } from './theme';

interface Props {
  title: string;
  /** The present value. */
  text: string;
  onStep: (step: 1 | -1) => void;
  /** A step down would take this control away, so a run of taps stops short of it. */
  isLastStep?: boolean;
}

export function Stepper({ detail, ...props }: Props & { detail?: string }) {
  return <Row title={props.title} detail={detail} trailing={<StepButtons {...props} />} />;
}

/** The value between minus and plus. `title` is only spoken. */
export function StepButtons({ title, text, onStep, isLastStep }: Props) {
  return (
    <View style={styles.stepper}>
      <IconButton
        icon={Minus}
        label={`Lower ${title.toLowerCase()} from ${text}`}
        countsTaps={!isLastStep}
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
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  button: { backgroundColor: colors.raised },
  value: { minWidth: 44, paddingHorizontal: space.xs },
});
