import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StateMessage } from '~/shared/ui';

import { useRateRefresh } from '../model/useRateRefresh';

/** The state of a screen that needs rates before any have been downloaded. */
export function NoRatesMessage(): ReactNode {
  const { t } = useTranslation();
  const { isRefreshing, refreshNow } = useRateRefresh();
  return (
    <StateMessage
      icon="cloud-offline-outline"
      tone="warning"
      title={t('rates.unavailableTitle')}
      message={t('rates.unavailableMessage')}
      action={{ label: t('common.tryAgain'), onPress: refreshNow, isLoading: isRefreshing }}
    />
  );
}
