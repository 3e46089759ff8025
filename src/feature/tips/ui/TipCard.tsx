import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { useAnnouncement } from '~/shared/lib/useAnnouncement';
import { Button, Card, Text } from '~/shared/ui';

import { TIP_IDS } from '../model/tips';
import type { CurrentTip } from '../model/useTipSequence';

export function TipCard({ tip }: { tip: CurrentTip }): ReactNode {
  const { t } = useTranslation();
  const title = t(`tips.${tip.id}.title`);
  const message = t(`tips.${tip.id}.message`);
  useAnnouncement(`${title}\n${message}`);

  return (
    <Card className="shrink gap-4 border border-border p-5">
      <ScrollView alwaysBounceVertical={false} className="grow-0" contentContainerClassName="gap-1">
        <Text variant="caption" color="foreground-secondary">
          {t('tips.progress', { step: TIP_IDS.indexOf(tip.id) + 1, total: TIP_IDS.length })}
        </Text>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text color="foreground-secondary">{message}</Text>
      </ScrollView>
      <View className="flex-row flex-wrap gap-2">
        <Button label={t('tips.skip')} tone="neutral" className="grow" onPress={tip.skipTips} />
        <Button label={t('common.continue')} className="grow" onPress={tip.showNextTip} />
      </View>
    </Card>
  );
}
