/** A phone gives no notice before it ends an app. */
export const onPageClosing = (_listener: () => void) => {};
