type NamePatterns = Record<string, RegExp>;

// The first match wins: Edge's user agent also names Chrome and Safari, and Android's also names Linux.
const BROWSERS: NamePatterns = { Edge: /Edg/, Firefox: /Firefox|FxiOS/, Chrome: /Chrome|CriOS/, Safari: /Safari/ };
const SYSTEMS: NamePatterns = {
  iPhone: /iPhone/,
  iPad: /iPad/,
  Android: /Android/,
  Windows: /Windows/,
  macOS: /Macintosh/,
  ChromeOS: /CrOS/,
  Linux: /Linux/,
};

function findName(patterns: NamePatterns): string | undefined {
  return Object.entries(patterns).find(([, pattern]) => pattern.test(navigator.userAgent))?.[0];
}

export function getDeviceName(): string {
  const browser = findName(BROWSERS) ?? 'Browser';
  const system = findName(SYSTEMS);
  return system ? `${browser} on ${system}` : browser;
}
