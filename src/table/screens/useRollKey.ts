/** Phones have no Space key to roll with. */
export const useRollKey: (enabled: boolean, roll: () => void) => void = () => {};
