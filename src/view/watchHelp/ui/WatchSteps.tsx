import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, StepList } from '~/shared/ui';

const GUIDES = ['install', 'complication', 'smartStack'] as const;
const STEPS = ['step1', 'step2', 'step3'] as const;

export function WatchSteps(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Banner icon="watch-outline" tone="subtle" message={t('watch.requirements')} />
      {GUIDES.map((guide) => (
        <StepList
          key={guide}
          title={t(`watch.${guide}.title`)}
          steps={STEPS.map((step) => t(`watch.${guide}.${step}`))}
        />
      ))}
    </>
  );
}
