/** Fetched and compiled on first use, so that a launch without an account does not pay for it. */
export const loadSodium = async () => {
  const { default: sodium } = await import('libsodium-wrappers-sumo');
  await sodium.ready;
  return sodium;
};
