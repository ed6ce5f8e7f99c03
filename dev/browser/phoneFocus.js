/**
 * Keeps a text field focused while another control is pressed, as a phone does. A browser would
 * move the focus on mouse down, which closes the red keypad before the press has ended.
 */
export function keepFieldFocusOnPress() {
  document.addEventListener(
    'mousedown',
    (event) => {
      const isTyping = document.activeElement.matches('input, textarea')
      const control = event.target.closest('[data-testid="viewport"] :is(button, [tabindex])')
      if (isTyping && control && !control.matches('input, textarea')) event.preventDefault()
    },
    { capture: true }
  )
}
