import { DIE_TYPES, bodyKindsOf } from '../../dice/dieType';

export const KINDS = DIE_TYPES.flatMap(bodyKindsOf);
