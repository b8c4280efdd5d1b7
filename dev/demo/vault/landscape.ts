export const LANDSCAPE_SIZE = { width: 1500, height: 1000 };

/** The top of the sky, the horizon, the sun, then the ridges from far to near. */
const PALETTES = {
  dawn: ['#8fa9c9', '#f7d9b5', '#fff4dc', '#b3a7b8', '#7f86a3', '#4d5f7d', '#24384f'],
  noon: ['#6fa8d6', '#e3f0f2', '#ffffff', '#a9c6c9', '#76a39a', '#47806b', '#1f4d3c'],
  autumn: ['#b9cfd6', '#f6e7c8', '#fffaf0', '#d8bd94', '#cf9352', '#a85a2e', '#5c2f1f'],
  sunset: ['#4b4a7c', '#f5a56b', '#ffe9b8', '#c9776f', '#8f5370', '#573a5e', '#27203c'],
  mist: ['#c7d1cf', '#f0efe6', '#fbfaf4', '#c2cdc6', '#9bafa5', '#6a877b', '#33504a'],
  night: ['#0d1630', '#3b4f7d', '#f2ecd5', '#33446e', '#263559', '#1a2643', '#0c1426'],
} as const;

export interface Landscape {
  palette: keyof typeof PALETTES;
  /** Varies the ridges, the sun and the trees. */
  seed: number;
  hasLake?: boolean;
}

const { width, height } = LANDSCAPE_SIZE;

function getRidgeY(x: number, layer: number, seed: number): number {
  const phase = seed * 1.7 + layer * 2.3;
  const waves = [310, 127, 53, 23].map((length, octave) => Math.sin(x / length + phase * (octave + 1)) / 2.4 ** octave);
  return 440 + layer * 150 - (75 - layer * 10) * waves.reduce((sum, wave) => sum + wave);
}

function drawRidge(color: string, layer: number, seed: number): string {
  const points = Array.from({ length: 151 }, (_, step) => `${step * 10},${getRidgeY(step * 10, layer, seed)}`);
  return `<polygon fill="${color}" points="0,${height} ${points.join(' ')} ${width},${height}"/>`;
}

function drawPine(color: string, x: number, seed: number): string {
  const transform = `translate(${x} ${getRidgeY(x, 3, seed) + 22}) scale(${1.1 + 0.5 * Math.sin(x)})`;
  return `<path fill="${color}" transform="${transform}" d="M-34 0l20-38h-12l17-36h-9l18-46 18 46h-9l17 36h-12l20 38z"/>`;
}

/** Returns an SVG picture that stands in for a member's photo. */
export function drawLandscape({ palette, seed, hasLake }: Landscape): string {
  const [zenith, horizon, sun, far, middle, near, foreground] = PALETTES[palette];
  const sunPosition = `cx="${750 + 330 * Math.sin(seed * 2.1)}" cy="${280 + 70 * Math.cos(seed)}" fill="${sun}"`;
  const pines = Array.from({ length: 11 }, (_, index) =>
    drawPine(foreground, (seed * 211 + index ** 2 * 47) % width, seed),
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <linearGradient id="sky" x2="0" y2="1"><stop stop-color="${zenith}"/><stop offset=".5" stop-color="${horizon}"/></linearGradient>
    <linearGradient id="lake" x2="0" y2="1"><stop stop-color="${horizon}"/><stop offset="1" stop-color="${zenith}"/></linearGradient>
    <rect width="100%" height="100%" fill="url(#sky)"/>
    <circle ${sunPosition} r="110" opacity=".2"/><circle ${sunPosition} r="58"/>
    ${drawRidge(far, 0, seed)}${drawRidge(middle, 1, seed)}${drawRidge(near, 2, seed)}
    ${hasLake ? '<rect y="700" width="100%" height="300" fill="url(#lake)"/>' : ''}
    ${drawRidge(foreground, 3, seed)}${pines.join('')}
  </svg>`;
}
