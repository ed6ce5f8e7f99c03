/** An online check that can be switched off, as airplane mode would. */
export function createLocalNetwork(isInitiallyOnline = true) {
  let isOnline = isInitiallyOnline

  return {
    isOnline: async () => isOnline,
    setOnline(value) {
      isOnline = value
    },
  }
}
