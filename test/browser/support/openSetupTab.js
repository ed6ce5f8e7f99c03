/** Goes to Telescopes, Connections or Settings from any screen that shows the rail. */
export async function openSetupTab(page, name) {
  await page.getByRole('tab', { name: 'Setup' }).click()
  await page.getByRole('tab', { name }).click()
}
