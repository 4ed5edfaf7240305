import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DOUBLE_TAP_MS } from '../ui/doubleTap';
import { space } from '../ui/theme';
import { useJustChanged } from '../ui/useJustChanged';
import { Banner } from './Banner';
import { BANNER_SIZE } from './bannerProps';

interface AdSlotProps {
  /** True during a roll: the banner cannot be seen, touched or focused, but keeps its space. */
  hidden: boolean;
  /** True while a finger is on a control that would move if the slot opened or closed. */
  touched?: boolean;
  /** True while another screen or a dialog is over the slot. */
  covered?: boolean;
  /** False until the first roll is done. */
  mayAskConsent: boolean;
  onOpenPurchase: () => void;
}

export function AdSlot({
  hidden,
  touched = false,
  covered = false,
  mayAskConsent,
  onOpenPurchase,
}: AdSlotProps) {
  const [filled, setFilled] = useState(true);
  const [open, setOpen] = useState(true);
  if (open !== filled && !hidden && !touched) setOpen(filled);
  const shown = open && !hidden;
  // An ad takes its own touches, so it must be kept from the second half of a double tap.
  const justUncovered = useJustChanged(covered, DOUBLE_TAP_MS);

  return (
    <View testID="ad-slot" style={[styles.slot, !open && styles.collapsed]}>
      <View
        aria-hidden={!shown}
        collapsable={false}
        style={[styles.banner, !shown && styles.unseen, justUncovered && styles.untouchable]}
      >
        <Banner
          mayAskConsent={mayAskConsent && !hidden}
          interactive={shown}
          onFill={setFilled}
          onOpenPurchase={onOpenPurchase}
        />
      </View>
    </View>
  );
}

/** Keeps a thumb that misses a control from landing on the ad. */
const CLEARANCE = space.m;

const styles = StyleSheet.create({
  slot: {
    height: CLEARANCE + BANNER_SIZE.height,
    alignItems: 'center',
    justifyContent: 'flex-end',
    overflow: 'hidden',
  },
  collapsed: { height: 0 },
  banner: BANNER_SIZE,
  untouchable: { pointerEvents: 'none' },
  unseen: { opacity: 0, pointerEvents: 'none' },
});
