import type { ReactNode } from 'react';

import { AdBanner } from '~/feature/featureGate';

import { CalculatorPanel } from './calculator/CalculatorPanel';
import { DoneBar } from './DoneBar';
import { useConvertState } from '../model/ConvertStateContext';

/** The keys of the open editor. The ad gives way to them, where it would catch mistaken taps. */
export function ConvertFooter(): ReactNode {
  const { field, calculator } = useConvertState();
  if (calculator) return <CalculatorPanel calculator={calculator} />;
  if (field) return <DoneBar {...field} />;
  return <AdBanner placement="convert" />;
}
