/** An error as a native module rejects with it. */
export function createCodedError(code) {
  return Object.assign(new Error(code), { code });
}

/** Resolves to the arguments of the next `console.warn` call, which is not printed. */
export function waitForWarning() {
  return new Promise((resolve) => {
    jest.spyOn(console, 'warn').mockImplementationOnce((...values) => resolve(values));
  });
}
