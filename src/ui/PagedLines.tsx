import { type ComponentRef, type ReactNode, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ChevronDown, ChevronUp } from './icons';
import { Text } from './Text';
import { colors, radius } from './theme';
import { Touchable } from './Touchable';

interface Props {
  /** What a screen reader calls the whole. */
  label: string;
  children: ReactNode;
}

/** Lines of text that fill their parent. When some do not fit, a More button pages through them. */
export function PagedLines({ label, children }: Props) {
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const [height, setHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [offset, setOffset] = useState(0);
  const overflows = height > 0 && contentHeight > height + 1;
  const atEnd = offset + height >= contentHeight - 1;
  const Chevron = atEnd ? ChevronUp : ChevronDown;
  const turnPage = () =>
    scroller.current?.scrollTo({ y: atEnd ? 0 : offset + height, animated: false });
  return (
    <View style={styles.row}>
      <ScrollView
        ref={scroller}
        role="group"
        aria-label={label}
        tabIndex={overflows ? 0 : -1}
        nestedScrollEnabled
        scrollEventThrottle={16}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        onContentSizeChange={(_, next) => setContentHeight(next)}
        onScroll={({ nativeEvent }) => setOffset(nativeEvent.contentOffset.y)}
      >
        {children}
      </ScrollView>
      {overflows && (
        <Touchable testID="more" onPress={turnPage} style={styles.more}>
          <Text variant="tag" color="accent" maxScale={1.2}>
            {atEnd ? 'Top' : 'More'}
          </Text>
          <Chevron size={16} color={colors.accent} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...StyleSheet.absoluteFill, flexDirection: 'row' },
  more: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});
