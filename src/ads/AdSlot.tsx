import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../ui/theme';
import { Banner } from './Banner';
import { BANNER_SIZE } from './bannerProps';

interface AdSlotProps {
  /** True during a roll: the banner cannot be seen, touched or focused, but keeps its space. */
  hidden: boolean;
  /** True while a finger is on a control that would move if the slot opened or closed. */
  touched?: boolean;
  /** False until the first roll is done. */
  mayAskConsent: boolean;
  onOpenPurchase: () => void;
}

export function AdSlot({ hidden, touched = false, mayAskConsent, onOpenPurchase }: AdSlotProps) {
  const [filled, setFilled] = useState(true);
  const [open, setOpen] = useState(true);
  if (open !== filled && !hidden && !touched) setOpen(filled);
  const shown = open && !hidden;

  return (
    <View testID="ad-slot" style={[styles.slot, !open && styles.collapsed]}>
      <View
        aria-hidden={!shown}
        collapsable={false}
        style={[styles.banner, !shown && styles.unseen]}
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
  unseen: { opacity: 0, pointerEvents: 'none' },
});
