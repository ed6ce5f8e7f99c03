const { dayPalette } = require('./theme/palettes')

const colorsByRole = Object.fromEntries(
  Object.keys(dayPalette).map((role) => [role, `var(--color-${role})`])
)

module.exports = {
  content: { relative: true, files: ['./App.js', './{components,navigation,screens}/**/*.js'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Replacing Tailwind's colors makes a class that ignores night mode impossible to write.
  theme: { colors: { transparent: 'transparent', ...colorsByRole } },
}
