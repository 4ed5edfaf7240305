/**
 * Runs in the page before the app, and makes its "secure" random source repeatable. The stream
 * differs from one device to the next, and from one launch to the next.
 */
export function seedSecureRandom(device) {
  let launch = 0;
  try {
    launch = Number(localStorage.getItem('launches')) + 1;
    localStorage.setItem('launches', launch);
  } catch {
    // Storage is blocked, or this is the blank page that a tab starts on.
  }
  let counter = Math.imul(device * 1000 + launch, 0x2545f491);
  crypto.getRandomValues = (words) => {
    for (let index = 0; index < words.length; index++) {
      let mixed = (counter = (counter + 0x9e3779b9) | 0);
      mixed = Math.imul(mixed ^ (mixed >>> 16), 0x85ebca6b);
      mixed = Math.imul(mixed ^ (mixed >>> 13), 0xc2b2ae35);
      words[index] = mixed ^ (mixed >>> 16);
    }
    return words;
  };
}
