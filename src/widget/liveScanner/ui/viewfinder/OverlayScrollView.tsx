import { useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

interface OverlayScrollViewProps {
  height: number;
  children: ReactNode;
}

/** Scrolls only when its content exceeds `height`, because a scroll cancels a pinch on Android. */
export function OverlayScrollView({ height, children }: OverlayScrollViewProps): ReactNode {
  const [contentHeight, setContentHeight] = useState(0);
  return (
    <ScrollView
      scrollEnabled={Math.floor(contentHeight) > height}
      onContentSizeChange={(_width, nextHeight) => setContentHeight(nextHeight)}
      contentContainerClassName="grow justify-between px-4">
      {children}
    </ScrollView>
  );
}
