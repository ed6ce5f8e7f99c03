export default async function stopSharedProcesses() {
  await Promise.all(globalThis.workerBrowsers.map((browser) => browser.close()))
  await globalThis.sharedServer?.stop()
}
