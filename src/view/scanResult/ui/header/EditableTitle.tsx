import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { setScanDraft } from '~/entity/scan';
import { Icon, PressableScale, Text, TextInput } from '~/shared/ui';

import { useOpenScan } from '../../model/ScanContext';

const MAX_TITLE_LENGTH = 80;

export function EditableTitle(): ReactNode {
  const { t } = useTranslation();
  const { scan } = useOpenScan();
  const [editedText, setEditedText] = useState<string | null>(null);
  const defaultTitle = t(`common.scanKinds.${scan.kind}`);

  function handleChangeText(text: string): void {
    setEditedText(text);
    setScanDraft({ ...scan, title: text.trim() || null });
  }

  if (editedText !== null) {
    return (
      <TextInput
        autoFocus
        aria-label={t('result.title')}
        variant="subheading"
        value={editedText}
        placeholder={defaultTitle}
        maxLength={MAX_TITLE_LENGTH}
        returnKeyType="done"
        className="min-h-11 rounded-full border-2 border-primary bg-surface"
        style={{ paddingHorizontal: 16 }}
        onChangeText={handleChangeText}
        onBlur={() => setEditedText(null)}
      />
    );
  }

  const title = scan.title ?? defaultTitle;
  return (
    <PressableScale
      aria-label={t('result.rename', { title })}
      className="min-h-11 flex-row items-center justify-center gap-1.5"
      onPress={() => setEditedText(scan.title ?? '')}>
      <Text variant="subheading" numberOfLines={1} className="shrink">
        {title}
      </Text>
      <Icon name="create-outline" size={16} color="foreground-secondary" />
    </PressableScale>
  );
}
