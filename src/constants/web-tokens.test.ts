import { readFileSync } from 'node:fs';

import { themeColors } from './theme';

const stylesheet = readFileSync('server/internal/pages/assets/tokens.css', 'utf8');
const lightRules = stylesheet.slice(0, stylesheet.indexOf('prefers-color-scheme: dark'));

/** Turns `--on-primary: #ffffff` into `{ onPrimary: '#FFFFFF' }`. The last value of a name wins. */
function parseColors(rules: string) {
  const entries = [...rules.matchAll(/--([a-z-]+): (#\w+)/g)].map(([, name = '', color = '']) => [
    name.replace(/-(.)/g, (_match, letter: string) => letter.toUpperCase()),
    color.toUpperCase(),
  ]);
  return Object.fromEntries(entries);
}

it.each([
  ['light', lightRules],
  ['dark', stylesheet],
] as const)('gives web pages the %s colours of the app', (colorScheme, rules) => {
  const webColors = parseColors(rules);

  expect(webColors).toHaveProperty('primary');
  expect(themeColors[colorScheme]).toMatchObject(webColors);
});
