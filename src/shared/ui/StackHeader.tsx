import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { navigateBack } from '../lib/navigateBack';

const EXIT_ICONS = { back: 'chevron-back', close: 'close' } as const;

interface StackHeaderProps {
  /** Text, or a control such as an editable title. */
  title: ReactNode;
  exitType?: keyof typeof EXIT_ICONS;
  onExit?(): void;
  accessory?: ReactNode;
}

export function StackHeader({
  title,
  exitType = 'back',
  onExit = navigateBack,
  accessory,
}: StackHeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2 px-4 py-2.5">
      <IconButton icon={EXIT_ICONS[exitType]} label={t(`common.${exitType}`)} onPress={onExit} />
      <View className="flex-1">
        {typeof title === 'string' ? (
          <Text role="heading" variant="subheading" numberOfLines={2} className="text-center">
            {title}
          </Text>
        ) : (
          title
        )}
      </View>
      <View className="min-w-11 items-end">{accessory}</View>
    </View>
  );
}
