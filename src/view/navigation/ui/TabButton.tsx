import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TipTarget } from '~/feature/tips';
import { Icon, PressableScale, Text } from '~/shared/ui';

import type { Tab } from '../model/tabs';

const TIP_CORNER_RADIUS = 10;

interface TabButtonProps {
  tab: Tab;
  isSelected: boolean;
  onPress(): void;
}

export function TabButton({ tab, isSelected, onPress }: TabButtonProps): ReactNode {
  const { t } = useTranslation();
  const color = isSelected ? 'primary' : 'foreground-secondary';
  return (
    <PressableScale
      role="tab"
      aria-selected={isSelected}
      onPress={onPress}
      className="min-w-[56px] grow items-center px-0.5 py-[7px]">
      <TipTarget
        tipId={tab.routeName === 'scan' ? 'scan' : undefined}
        cornerRadius={TIP_CORNER_RADIUS}
        className="min-w-12 items-center gap-0.5">
        <Icon name={isSelected ? tab.icon : `${tab.icon}-outline`} size={24} color={color} />
        <Text variant="tab" color={color} numberOfLines={1}>
          {t(tab.titleKey)}
        </Text>
      </TipTarget>
    </PressableScale>
  );
}
