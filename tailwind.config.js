const { dayPalette } = require('./theme/palettes')

const colorsByRole = Object.fromEntries(
  Object.keys(dayPalette).map((role) => [role, `var(--color-${role})`])
)

module.exports = {
  content: { relative: true, files: ['./App.js', './{components,navigation,screens}/**/*.js'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    // Replacing Tailwind's colors makes a class that ignores night mode impossible to write.
    colors: { transparent: 'transparent', ...colorsByRole },
    // On a phone, NativeWind would read `border-hairline` as a width as well as our color.
    extend: { borderWidth: { hairline: undefined } },
    // SVG text inherits this in a browser, and so matches the system font of other text.
    fontFamily: { sans: ['-apple-system', 'BlinkMacSystemFont', 'Segoe UI', 'Roboto', 'Arial'] },
  },
}
