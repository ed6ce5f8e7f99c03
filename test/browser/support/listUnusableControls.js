import { MIN_TOUCH_SIZE } from '../../../theme/sizes'

const CONTROL_SELECTOR = 'input, textarea, [role=button], [role=radio], [role=tab], [tabindex="0"]'

/** Resolves to the visible controls that lack a label, a role or a full-size touch target. */
export async function listUnusableControls(page) {
  const controls = await page
    .getByTestId('viewport')
    .locator(CONTROL_SELECTOR)
    .evaluateAll((elements) =>
      elements
        .filter((element) => element.checkVisibility() && element.ariaHidden !== 'true')
        .map((element) => ({
          label: element.ariaLabel ?? element.textContent,
          role: element.matches('input, textarea') ? 'textbox' : element.role,
          size: Math.min(element.offsetWidth, element.offsetHeight),
        }))
    )
  // An icon's glyph is a private-use character, which a screen reader cannot say.
  const hasAccessibleText = (label) => /[^\p{Private_Use}\s]/u.test(label)
  return controls.filter(
    ({ label, role, size }) => !hasAccessibleText(label) || !role || size < MIN_TOUCH_SIZE
  )
}
