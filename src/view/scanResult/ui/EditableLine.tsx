import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { useLineContext } from '../model/LineContext';
import { openLineEditor } from '../model/scanRoutes';

interface EditableLineProps {
  lineId: string;
  className: string;
  children: ReactNode;
}

/** Opens the line editor for an item or a total. */
export function EditableLine({ lineId, className, children }: EditableLineProps): ReactNode {
  const { t } = useTranslation();
  const { id } = useLineContext();
  return (
    <Pressable
      role="button"
      accessibilityHint={t('result.editHint')}
      className={`active:opacity-60 ${className}`}
      onPress={() => openLineEditor(id, lineId)}>
      {children}
    </Pressable>
  );
}
