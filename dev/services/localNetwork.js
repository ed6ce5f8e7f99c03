/** An online check that can be switched off, as airplane mode would. */
export function createLocalNetwork() {
  let isOnline = true

  return {
    isOnline: async () => isOnline,
    setOnline(value) {
      isOnline = value
    },
  }
}
