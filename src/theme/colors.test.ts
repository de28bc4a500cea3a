import { darkColors, lightColors } from './colors';

const TEXT_COLORS = [
  'text',
  'secondaryText',
  'caption',
  'success',
  'error',
  'tone1',
  'tone2',
  'tone3',
  'tone4',
  'tone5',
];
const PAIRS = [
  ...['page', 'card', 'inset', 'highlight'].flatMap((surface) =>
    TEXT_COLORS.map((text) => [text, surface]),
  ),
  ['onAccent', 'accent'],
  ['onAccent', 'error'],
  ['secondaryText', 'accentFill'],
  ['success', 'successFill'],
  ['error', 'errorFill'],
  ['caption', 'tabBar'],
];

function computeLuminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(...hexColors) {
  const luminances = hexColors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s text has a contrast of at least 4.5', (_scheme, colors) => {
  expect(
    PAIRS.filter(([text, surface]) => computeContrast(colors[text], colors[surface]) < 4.5),
  ).toEqual([]);
});
