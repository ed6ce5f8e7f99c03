import { View } from 'react-native'

/** A group of related content on a page. */
export default function Panel({ isSelected = false, className = '', ...viewProps }) {
  const borderClass = isSelected ? 'border-accent' : 'border-hairline'
  return (
    <View
      className={`rounded-2xl border bg-surface p-4 ${borderClass} ${className}`}
      {...viewProps}
    />
  )
}
