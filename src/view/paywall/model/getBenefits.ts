import type { Feature } from '@core/featureLimits';
import type { IconName } from '~/shared/ui';

interface Benefit {
  id: 'scans' | 'rules' | 'widgets' | 'offline' | 'charts' | 'adFree';
  icon: IconName;
  features: Feature[];
}

const BENEFITS: Benefit[] = [
  { id: 'scans', icon: 'infinite', features: ['aiScans', 'liveSessions'] },
  { id: 'rules', icon: 'card', features: ['customRules'] },
  { id: 'widgets', icon: 'apps', features: ['widgets', 'watchApp'] },
  { id: 'offline', icon: 'cloud-offline', features: ['offlineMode'] },
  { id: 'charts', icon: 'stats-chart', features: ['longCharts'] },
  { id: 'adFree', icon: 'eye-off', features: ['adFree'] },
];

/** Returns what Pro adds, starting with the benefit that unlocks `leadingFeature`. */
export function getBenefits(leadingFeature: Feature | null): (Benefit & { isLeading: boolean })[] {
  return BENEFITS.map((benefit) => ({
    ...benefit,
    isLeading: leadingFeature !== null && benefit.features.includes(leadingFeature),
  })).sort((first, second) => Number(second.isLeading) - Number(first.isLeading));
}
