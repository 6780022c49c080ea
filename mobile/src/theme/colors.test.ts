import { palettes } from './colors';

const TEXT_COLORS = [
  'textPrimary',
  'textSecondary',
  'textTertiary',
  'primary',
  'positive',
  'negative',
  'warning',
  'bandWeak',
  'bandStrong',
];
const SURFACES = ['background', 'surface', 'surfaceRaised', 'surfaceStrong'];

/** WCAG 2.2's relative luminance. */
function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(color.slice(index, index + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it.each(Object.entries(palettes))(
  'gives all %s text a contrast of 4.5 on every surface',
  (_, colors) => {
    const failures = TEXT_COLORS.flatMap((text) =>
      SURFACES.filter((surface) => getContrastRatio(colors[text], colors[surface]) < 4.5).map(
        (surface) => `${text} on ${surface}`,
      ),
    );

    expect(failures).toEqual([]);
  },
);
