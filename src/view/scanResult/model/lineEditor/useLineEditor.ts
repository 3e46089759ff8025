import { isEqual } from 'es-toolkit';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getScanDraft, setScanDraft, type Scan } from '~/entity/scan';
import { useLocale } from '~/shared/i18n';
import { navigateBack } from '~/shared/lib/navigateBack';
import { showToast } from '~/shared/ui';

import { getLineFields, parseLineFields, type LineFields } from './lineForm';
import { findLine, removeLine, updateLine, type ScanLine } from './scanLines';
import { useOpenScan } from '../ScanContext';

interface LineEditor {
  line: ScanLine;
  control: Control<LineFields>;
  closeIfValid(): void;
  removeAndClose(): void;
}

/** Applies valid input however the sheet closes, so that a swipe loses nothing, and offers Undo. */
export function useLineEditor(): LineEditor {
  const { t } = useTranslation();
  const locale = useLocale();
  const navigation = useNavigation();
  const { scan } = useOpenScan();
  const { line: lineId } = useLocalSearchParams();
  const [line] = useState(() => findLine(scan, lineId));
  const defaultValues = getLineFields(line, scan.pair.from, locale);
  const { control, getValues, handleSubmit, reset } = useForm({ defaultValues });

  function undoEdit(): void {
    if (getScanDraft(scan.id)) setScanDraft(scan);
  }

  function commitEdit(editedScan: Scan, message: string): void {
    setScanDraft(editedScan);
    showToast({ message, action: { label: t('common.undo'), onPress: undoEdit } });
  }

  function applyFields(): void {
    const values = parseLineFields(getValues(), locale);
    if (!values || isEqual(getValues(), defaultValues)) return;
    commitEdit(updateLine(scan, line, values), t('result.editor.updated'));
  }

  useEffect(() => navigation.addListener('beforeRemove', applyFields));

  return {
    line,
    control,
    closeIfValid: handleSubmit(navigateBack),
    removeAndClose() {
      reset();
      commitEdit(removeLine(scan, line), t('result.editor.removed'));
      navigateBack();
    },
  };
}
