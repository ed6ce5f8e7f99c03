/** Returns a choice's outline and fill. Selection is a tint, since a solid fill marks the main action. */
export function getChoiceClasses(isSelected) {
  const colorClasses = isSelected
    ? 'border-accent bg-accentTint'
    : 'border-controlBorder bg-control'
  return `rounded-xl border-2 ${colorClasses}`
}
