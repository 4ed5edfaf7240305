/** What the stores need from a device. Each adapter in this folder is held to one of these. */

export interface KeyValueStorage {
  get(key: string): string | undefined;
  /** Throws when storage is full or blocked. */
  set(key: string, value: string): void;
  /** Calls back when another browser tab writes a key. Returns the way to stop. */
  onExternalChange(listener: (key: string) => void): () => void;
}

export interface Toaster {
  show(message: string, tone?: 'done' | 'error'): void;
}

export interface Sharer {
  /** `copied` means that the text went to the clipboard. Rejects when it went nowhere. */
  share(text: string): Promise<'shared' | 'copied' | 'dismissed'>;
}

export interface Connectivity {
  /** Reports the present state, then each change. Returns the way to stop. */
  watch(listener: (online: boolean) => void): () => void;
}

export interface InstallIdentity {
  /** The random ID of this install, created on first use. */
  get(): Promise<string>;
  exists(): Promise<boolean>;
}

export interface LinkOpener {
  /** Opens a page outside the app. In a browser this must be called during a tap. */
  open(url: string): Promise<void>;
}

/** Each method reports the present state, then each change. */
export interface SystemState {
  watchForeground(listener: (inFront: boolean) => void): void;
  watchReduceMotion(listener: (reduced: boolean) => void): void;
}

export interface MotionSensor {
  isPresent(): Promise<boolean>;
  /** Whether the browser wants the user's permission first. Known once `isPresent` has answered. */
  needsAccess(): boolean;
  /** Must be called during a tap. Resolves to false when the user refuses. */
  requestAccess(): Promise<boolean>;
}
