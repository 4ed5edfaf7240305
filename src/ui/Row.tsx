import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChevronRight } from './icons';
import { Text } from './Text';
import { colors, space } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

export interface RowProps extends TouchableProps {
  title: ReactNode;
  detail?: ReactNode;
  leading?: ReactNode;
  /** A row that can be pressed ends in a chevron unless this is given. */
  trailing?: ReactNode;
}

/** One line of a list: a button when it has `onPress`, plain otherwise. */
export function Row({ title, detail, leading, trailing, style, ...props }: RowProps) {
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <Text>{title}</Text>
        {detail !== undefined && (
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        )}
      </View>
      {trailing ?? (props.onPress && <ChevronRight size={20} color={colors.muted} />)}
    </>
  );
  return props.onPress ? (
    <Touchable {...props} style={[styles.row, style]}>
      {content}
    </Touchable>
  ) : (
    <View testID={props.testID} style={[styles.row, style]}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    minHeight: 56,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.line,
  },
  text: { flex: 1 },
});
