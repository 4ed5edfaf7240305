import type { Report } from '../../messages';

/** `ready` can draw and has not yet. `lost` is followed by `ready` if the context comes back. */
export type Status = 'loading' | 'ready' | 'drawn' | 'lost' | 'no-webgl' | 'failed';

/** The worker is sent its canvas first, and `Command`s once it has answered `ready`. */
export type FromWorker = { type: 'status'; status: Status } | Report;
