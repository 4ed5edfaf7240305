import { sharer } from './sharer';
import { toaster } from './toaster';

/** Shares text, and tells the user what became of it where the system does not. */
export async function share(text: string): Promise<void> {
  try {
    if ((await sharer.share(text)) === 'copied') toaster.show('Copied to the clipboard', 'done');
  } catch {
    toaster.show("Couldn't share that, try again", 'error');
  }
}
