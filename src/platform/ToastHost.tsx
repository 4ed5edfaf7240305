/** Phones draw toasts in a system layer, so there is nothing to mount. */
export function ToastHost() {
  return null;
}
