/** The standard phone banner. Its size is known before it loads, so its space can be kept for it. */
export const BANNER_SIZE = { width: 320, height: 50 } as const;

/** What fills the slot: AdMob on phones, the house banner in a browser, a placeholder in tests. */
export interface BannerProps {
  /** Whether a consent dialog may appear now. */
  mayAskConsent: boolean;
  /** False while the slot hides the banner, which must then refuse the keyboard too. */
  interactive: boolean;
  /** Says whether there turned out to be anything to show. */
  onFill: (filled: boolean) => void;
  onOpenPurchase: () => void;
}
