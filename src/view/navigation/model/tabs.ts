export const TABS = [
  { routeName: 'index', titleKey: 'common.tabs.convert', icon: 'swap-horizontal' },
  { routeName: 'scan', titleKey: 'common.tabs.scan', icon: 'scan' },
  { routeName: 'charts', titleKey: 'common.tabs.charts', icon: 'stats-chart' },
  { routeName: 'history', titleKey: 'common.tabs.history', icon: 'time' },
  { routeName: 'settings', titleKey: 'common.tabs.settings', icon: 'settings' },
] as const;

export type Tab = (typeof TABS)[number];
