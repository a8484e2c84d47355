const themeColors = require('./src/lib/theme-colors.json');

// ThemeScope sets each --color-* variable from the same file.
const colors = Object.fromEntries(
  Object.keys(themeColors.light).map((name) => [name, `rgb(var(--color-${name}) / <alpha-value>)`]),
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}', './dev/adapters/**/*.tsx'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // Each weight of Inter is its own font family, so font-bold selects a family.
  corePlugins: { fontWeight: false },
  theme: {
    colors: {
      transparent: 'transparent',
      // Tailwind's base styles color an empty input with gray.400, whose default lacks contrast.
      gray: { 400: 'rgb(var(--color-text-muted))' },
      ...colors,
    },
    fontFamily: {
      normal: 'Inter_400Regular',
      medium: 'Inter_500Medium',
      semibold: 'Inter_600SemiBold',
      bold: 'Inter_700Bold',
      extrabold: 'Inter_800ExtraBold',
    },
    fontSize: {
      xs: ['12px', '16px'],
      sm: ['14px', '19px'],
      base: ['15px', '21px'],
      lg: ['16px', '22px'],
      xl: ['20px', '25px'],
      '2xl': ['24px', '30px'],
      '3xl': ['28px', '34px'],
      '4xl': ['36px', '42px'],
    },
    extend: {
      borderRadius: { card: '14px', control: '12px' },
      letterSpacing: { tight: '-0.4px', wide: '0.6px' },
      spacing: { 13: '52px' },
    },
  },
};
