import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '~/hooks/useAnnouncement';
import { describeError } from '~/lib/errors';
import { Notice } from './ui/Notice';

function AnnouncedError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return <Notice tone="error" message={message} />;
}

/** Explains a failed write inside its form. Draws nothing while `error` is null. */
export function ErrorNotice({ error }: { error: unknown }): ReactElement | null {
  const { t } = useTranslation();
  return error === null ? null : <AnnouncedError message={describeError(error, t)} />;
}
