import {
  applyOpacity,
  backgroundGlows,
  backgroundGradient,
  colors,
  fontSizes,
  heroGradient,
  paperColors,
  radii,
  spacing,
} from '@downroute/theme';

const formatPercent = (fraction: number): string => `${fraction * 100}%`;

function createBackground(): string {
  const glows = backgroundGlows.map(({ color, opacity, centerX, centerY, radiusX, radiusY }) => {
    const shape = `${formatPercent(radiusX)} ${formatPercent(radiusY)} at ${formatPercent(centerX)} ${formatPercent(centerY)}`;
    return `radial-gradient(${shape}, ${applyOpacity(color, opacity)}, transparent)`;
  });
  const stops = backgroundGradient.map(({ color, offset }) => `${color} ${formatPercent(offset)}`);
  return [...glows, `linear-gradient(${stops.join()})`].join();
}

/** Exposes the design tokens as custom properties such as `--color-textSoft` and `--spacing-lg`. */
export function applyTheme({ style }: HTMLElement): void {
  const tokenGroups = { color: colors, paper: paperColors, spacing, radius: radii, size: fontSizes };
  for (const [prefix, tokens] of Object.entries(tokenGroups)) {
    for (const [name, value] of Object.entries<string | number>(tokens)) {
      style.setProperty(`--${prefix}-${name}`, typeof value === 'number' ? `${value / 16}rem` : value);
    }
  }
  style.setProperty('--background', createBackground());
  style.setProperty('--hero-gradient', `linear-gradient(135deg, ${heroGradient.join()})`);
}
