import type { Feature } from '@core/featureLimits';
import { createModalRoute } from '~/shared/lib/createModalRoute';

/** The input is the feature that the Paywall leads with, or `null` for the general offer. */
export const paywall = createModalRoute<Feature | null>('/paywall');
