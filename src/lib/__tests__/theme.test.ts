import { type ColorToken, THEME_COLORS } from '../theme';

const MIN_TEXT_CONTRAST = 4.5;

const PAGE_BACKGROUNDS: ColorToken[] = ['background', 'surface', 'surface-raised'];
const PAGE_TEXT_COLORS: ColorToken[] = [
  'text',
  'text-muted',
  'accent',
  'success',
  'warning',
  'danger',
];

const TEXT_PAIRS: [ColorToken, ColorToken][] = [
  ...PAGE_TEXT_COLORS.flatMap((text) =>
    PAGE_BACKGROUNDS.map((background): [ColorToken, ColorToken] => [text, background]),
  ),
  ['accent', 'accent-soft'],
  ['success', 'success-soft'],
  ['warning', 'warning-soft'],
  ['danger', 'danger-soft'],
  ['on-primary', 'primary'],
  ['on-accent', 'accent'],
  ['on-warning', 'warning-solid'],
  ['on-danger', 'danger-solid'],
];

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((total, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return (
      total + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function getContrast(first: string, second: string): number {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it.each(['light', 'dark'] as const)(
  'keeps every %s text color legible on its background',
  (scheme) => {
    const colors = THEME_COLORS[scheme];

    const illegiblePairs = TEXT_PAIRS.filter(
      ([text, background]) => getContrast(colors[text], colors[background]) < MIN_TEXT_CONTRAST,
    );

    expect(illegiblePairs).toEqual([]);
  },
);
