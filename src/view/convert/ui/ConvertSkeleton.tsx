import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useFavorites } from '~/entity/currency';
import { Card, Skeleton, SkeletonBlock } from '~/shared/ui';

export function ConvertSkeleton(): ReactNode {
  const favorites = useFavorites();
  return (
    <Skeleton>
      {favorites.map((code) => (
        <Card key={code} className="mb-2 h-[72px] flex-row items-center gap-2.5 pl-8 pr-4">
          <SkeletonBlock className="size-10" />
          <View className="flex-1 gap-2">
            <SkeletonBlock className="h-3.5 w-10" />
            <SkeletonBlock className="h-3 w-20" />
          </View>
          <SkeletonBlock className="h-6 w-20" />
        </Card>
      ))}
    </Skeleton>
  );
}
