import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '~/components/ui/Notice';
import { describeTemplateError } from '~/lib/templates/templateError';

/** Draws nothing while `error` is null. */
export function TemplateErrorNotice({ error }: { error: unknown }): ReactElement | null {
  const { t } = useTranslation();
  return error === null ? null : <Notice tone="error" message={describeTemplateError(error, t)} />;
}
