/** Colors by role. Each role is also a Tailwind color: `bg-surface`, `text-muted`. */
export const dayPalette = {
  frame: '#000000',
  page: '#111114',
  dialog: '#18181b',
  surface: '#27272a',
  plate: 'rgba(0, 0, 0, 0.86)',
  backdrop: 'rgba(0, 0, 0, 0.7)',
  hairline: 'rgba(255, 255, 255, 0.14)',
  highlight: 'rgba(255, 255, 255, 0.12)',
  foreground: '#ffffff',
  muted: '#b4b4bc',
  faint: '#52525b',
  control: '#3f3f46',
  controlBorder: '#3f3f46',
  primary: '#047857',
  primaryBorder: '#047857',
  accent: '#10b981',
  accentTint: 'rgba(16, 185, 129, 0.16)',
  warning: '#fbbf24',
  warningTint: '#2b2410',
  danger: '#fb8686',
  dangerFill: '#b91c1c',
}

/**
 * Green and blue stay at or below 25 in every role. Text needs a red of about 240 to reach a
 * contrast of 4.5:1, so hierarchy comes from size and weight, and state from shape and words.
 */
export const nightPalette = {
  frame: '#000000',
  page: '#000000',
  dialog: '#0a0000',
  surface: '#120000',
  plate: 'rgba(0, 0, 0, 0.9)',
  backdrop: 'rgba(0, 0, 0, 0.8)',
  hairline: '#5c0000',
  highlight: '#330000',
  foreground: '#ff1400',
  muted: '#fa0000',
  faint: '#700000',
  control: '#1f0000',
  controlBorder: '#5c0000',
  primary: '#380000',
  primaryBorder: '#ff1400',
  accent: '#ff1400',
  accentTint: '#290000',
  warning: '#ff1400',
  warningTint: '#1f0000',
  danger: '#ff1400',
  dangerFill: '#380000',
}
