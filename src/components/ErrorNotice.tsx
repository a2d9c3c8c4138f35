import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '~/lib/errors';
import { Notice } from './ui/Notice';

/** Explains a failed write inside its form. Draws nothing while `error` is null. */
export function ErrorNotice({ error }: { error: unknown }): ReactElement | null {
  const { t } = useTranslation();
  return error === null ? null : <Notice tone="error" message={describeError(error, t)} />;
}
