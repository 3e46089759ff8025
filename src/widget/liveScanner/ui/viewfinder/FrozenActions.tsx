import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAnnouncement } from '~/shared/lib/useAnnouncement';
import { Button } from '~/shared/ui';

import { useSaveLiveScan, type LiveScan } from '../../model/useSaveLiveScan';

interface FrozenActionsProps {
  liveScan: LiveScan;
  onResume(): void;
}

export function FrozenActions({ liveScan, onResume }: FrozenActionsProps): ReactNode {
  const { t } = useTranslation();
  const { isSaved, saveLiveScan } = useSaveLiveScan(liveScan);
  useAnnouncement(isSaved ? t('common.savedToHistory') : t('live.frozen'));
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        label={t('live.resume')}
        icon="play"
        tone="neutral"
        className="min-w-[40%] grow"
        onPress={onResume}
      />
      <Button
        label={isSaved ? t('result.saved') : t('common.save')}
        icon={isSaved ? 'checkmark' : 'bookmark-outline'}
        tone={isSaved ? 'subtle' : 'primary'}
        className="min-w-[40%] grow"
        onPress={saveLiveScan}
      />
    </View>
  );
}
