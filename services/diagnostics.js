/** Posts each event as JSON to `url`. A build without a `url` sends nothing. */
export function createHttpDiagnostics(url) {
  return {
    async sendDiagnostics(event) {
      if (!url) return
      await fetch(url, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        credentials: 'omit',
        body: JSON.stringify(event),
      })
    },
  }
}
