/** A hit hard enough to hear. Resting weight is never one. */
export interface Impact {
  /** What the die struck. */
  surface: 'felt' | 'wall' | 'die';
  /** Whether a coin took part. */
  coin: boolean;
  /** From 0, barely audible, to 1, the hardest hit of a strong throw. */
  strength: number;
}
