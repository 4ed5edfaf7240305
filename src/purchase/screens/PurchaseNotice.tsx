import Clock from 'lucide-react-native/icons/clock';
import ExternalLink from 'lucide-react-native/icons/external-link';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Announcement } from '../../ui/Announcement';
import { Button } from '../../ui/Button';
import { type Icon, Warning } from '../../ui/icons';
import { Text } from '../../ui/Text';
import { colors, space } from '../../ui/theme';
import { NOTICES, type Notice } from '../messages';

/** Each notice's icon, and what to do next. One with no icon is a wait, and shows a spinner. */
const DETAILS: Record<Notice, { icon?: Icon; advice?: string }> = {
  pricing: {},
  paying: {},
  unavailable: { icon: Warning },
  offline: { icon: WifiOff, advice: 'Your dice roll fine without one.' },
  unreachable: { icon: Warning },
  declined: { icon: Warning, advice: 'Nothing was charged. You can try again.' },
  processing: { icon: Clock, advice: 'The app unlocks by itself when it clears.' },
  cancelled: { icon: Warning, advice: 'Nothing was charged. You can try again.' },
  refunded: { icon: Warning },
  checkout: { icon: ExternalLink, advice: 'If it closed, tap Buy to open it again.' },
  blocked: { icon: Warning, advice: 'Allow pop-ups, then tap Buy again.' },
  unsaved: { icon: Warning, advice: 'Free some storage, or allow it, and try again.' },
};

interface Props {
  notice: Notice | undefined;
  onRetry?: () => void;
}

function Line({ notice, onRetry }: Props & { notice: Notice }) {
  const { icon: Glyph, advice } = DETAILS[notice];
  const isFault = Glyph === Warning;
  return (
    <View testID="purchase-notice" style={styles.line}>
      {Glyph ? (
        <Glyph size={22} color={isFault ? colors.danger : colors.accent} />
      ) : (
        <ActivityIndicator aria-hidden color={colors.accent} />
      )}
      <View style={styles.text}>
        <Text variant="label" color={isFault ? 'danger' : 'text'} maxScale={1.5}>
          {NOTICES[notice]}
        </Text>
        {advice !== undefined && (
          <Text variant="caption" color="muted" maxScale={1.5}>
            {advice}
          </Text>
        )}
      </View>
      {onRetry && <Button label="Retry" maxScale={1.5} onPress={onRetry} />}
    </View>
  );
}

/** Stays on screen, unlike a toast, because the buyer is often in the browser when it appears. */
export function PurchaseNotice({ notice, onRetry }: Props) {
  return (
    <>
      {notice && <Line notice={notice} onRetry={onRetry} />}
      <Announcement text={notice && NOTICES[notice]} />
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.m, paddingBottom: space.xs },
  text: { flex: 1 },
});
