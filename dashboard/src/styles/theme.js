import {colors} from '@saaf/design-tokens';
import {useSyncExternalStore} from 'react';

import {storedThemeName} from '../services/storedValues';

function getThemeName() {
  const storedName = storedThemeName.get();
  if (storedName in colors) {
    return storedName;
  }
  return matchMedia('(prefers-contrast: more)').matches
    ? 'highContrast'
    : 'default';
}

function applyTheme() {
  const root = document.documentElement;
  root.dataset.theme = getThemeName();
  for (const [name, color] of Object.entries(colors[getThemeName()])) {
    const kebabCaseName = name.replace(/[A-Z]/g, '-$&').toLowerCase();
    root.style.setProperty(`--color-${kebabCaseName}`, color);
  }
}

/** Keeps a CSS variable per color token: `textPrimary` is `--color-text-primary`. */
export function startTheme() {
  applyTheme();
  storedThemeName.subscribe(applyTheme);
}

/** Returns the theme's name and colors, for canvases that cannot read CSS variables. */
export function useTheme() {
  const name = useSyncExternalStore(storedThemeName.subscribe, getThemeName);
  return {name, colors: colors[name]};
}
