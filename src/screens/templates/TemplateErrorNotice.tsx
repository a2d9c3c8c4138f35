import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '~/components/ui/Notice';
import { useAnnouncement } from '~/hooks/useAnnouncement';
import { describeTemplateError } from '~/lib/templates/templateError';

function AnnouncedNotice({ error }: { error: unknown }): ReactElement {
  const { t } = useTranslation();
  const message = describeTemplateError(error, t);
  useAnnouncement(message);
  return <Notice tone="error" message={message} />;
}

/** Draws nothing while `error` is null. */
export function TemplateErrorNotice({ error }: { error: unknown }): ReactElement | null {
  return error === null ? null : <AnnouncedNotice error={error} />;
}
