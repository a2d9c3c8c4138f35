import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '~/hooks/useLanguage';
import { formatByteCount } from '~/lib/numbers';
import { useServices } from '~/services/context';
import { Notice } from './ui/Notice';

/** Generous, because Android counts reserved space as free. */
const LOW_STORAGE_BYTE_COUNT = 300_000_000;
const CHECK_INTERVAL_MS = 60_000;

export function LowStorageNotice(): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const { files } = useServices();
  const isFocused = useIsFocused();
  const [freeByteCount, setFreeByteCount] = useState<number | null>(null);

  useEffect(() => {
    if (!isFocused) return;
    function checkStorage(): void {
      files.getFreeByteCount().then(setFreeByteCount, () => setFreeByteCount(null));
    }
    checkStorage();
    const timer = setInterval(checkStorage, CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [files, isFocused]);

  if (freeByteCount === null || freeByteCount >= LOW_STORAGE_BYTE_COUNT) return null;
  const size = formatByteCount(freeByteCount, language);
  return (
    <Notice tone="warning" icon="warning-outline" message={t('errors.lowStorage', { size })} />
  );
}
