import { StyleSheet, View } from 'react-native';
import { Row } from './Row';
import { colors } from './theme';

interface Props {
  title: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so it is one large target and one stop for a screen reader. */
export function SwitchRow({ value, onChange, ...text }: Props) {
  return (
    <Row
      {...text}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={[styles.thumb, value && styles.thumbOn]} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: 50,
    height: 30,
    padding: 3,
    borderRadius: 15,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent, borderColor: colors.accent },
  thumb: { width: 20, height: 20, borderRadius: 10, backgroundColor: colors.outline },
  thumbOn: { backgroundColor: colors.onAccent },
});
