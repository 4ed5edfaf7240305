import type { useAdPrivacyOptions as onPhones } from './useAdPrivacyOptions';

/** The house banner collects nothing, so there is nothing to choose. */
export const useAdPrivacyOptions: typeof onPhones = () => undefined;
