import { processColor } from 'react-native';

import { darkColors, heroGradient, lightColors, tones } from '@/utils/theme';

const MIN_CONTRAST_RATIO = 4.5;
const GROUNDS = ['screenBackground', 'surface'];
const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];

/** Returns the WCAG relative luminance of `layers`, painted from the first to the last. */
function computeLuminance(layers) {
  const paintLayer = (below, color) => {
    const [alpha, ...rgb] = [24, 16, 8, 0].map(
      (shift) => ((processColor(color) >>> shift) & 255) / 255,
    );
    return rgb.map((channel, index) => channel * alpha + below[index] * (1 - alpha));
  };
  return layers
    .reduce(paintLayer, [0, 0, 0])
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4))
    .reduce((total, channel, index) => total + channel * LUMINANCE_WEIGHTS[index], 0);
}

function computeContrastRatio(textColor, backgroundLayers) {
  const luminances = [computeLuminance([textColor]), computeLuminance(backgroundLayers)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['dark', darkColors],
  ['light', lightColors],
])('the %s theme', (_themeName, colors) => {
  const toneCases = Object.keys(tones).flatMap((tone) => GROUNDS.map((ground) => [tone, ground]));

  it.each(toneCases)('keeps %s text legible on its tint over %s', (tone, ground) => {
    const { text, fill } = tones[tone];

    const ratio = computeContrastRatio(colors[text], [colors[ground], colors[fill]]);

    expect(ratio).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });

  it.each([
    ['onAction', 'actionFill'],
    ['surface', 'statusError'],
  ])('keeps a %s label legible on a %s button', (text, fill) => {
    expect(computeContrastRatio(colors[text], [colors[fill]])).toBeGreaterThanOrEqual(
      MIN_CONTRAST_RATIO,
    );
  });
});

it.each(['onHero', 'onHeroVariant', 'heroSuccess'])(
  'keeps %s legible on the lightest end of the hero gradient',
  (text) => {
    const ratio = computeContrastRatio(darkColors[text], [heroGradient.colors.at(-1)]);

    expect(ratio).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  },
);
