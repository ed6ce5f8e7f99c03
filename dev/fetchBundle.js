/** Resolves to the script of the page that Expo serves at `url`. The first request builds it. */
export async function fetchBundle(url) {
  const html = await (await fetch(url)).text()
  const [, scriptPath] = html.match(/<script src="([^"]+)"/)
  // Compressing the bundle takes far longer than sending it over loopback.
  const response = await fetch(new URL(scriptPath, url), {
    headers: { 'Accept-Encoding': 'identity' },
  })
  if (!response.ok) throw new Error(`Bundling failed: ${await response.text()}`)
  return Buffer.from(await response.arrayBuffer())
}
