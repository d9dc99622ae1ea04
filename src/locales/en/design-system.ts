import type * as fr from '../fr';

export const designSystem: typeof fr.designSystem = {
  decrease: 'Decrease: {{label}}',
  increase: 'Increase: {{label}}',
  showText: 'Show what I typed',
  hideText: 'Hide what I typed',
  loading: 'Loading',
  loadFailed: 'Could not load',
};
