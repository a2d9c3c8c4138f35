import { useTranslation } from 'react-i18next';
import { useFeedback } from '~/hooks/useFeedback';
import { ZIP_MIME_TYPE } from '~/lib/http/response';
import { useServices } from '~/services/context';
import type { MailResult } from '~/services/mail';
import { useDestination } from './useDestination';

interface MailRequest {
  subject: string;
  uri: string;
  /** Confirmed first, since the composer covers the app. */
  warnings: readonly string[];
  usesShareSheet: boolean;
}

/** Returns the function that passes a zip to the mail composer or, failing that, the share sheet. */
export function useMailDelivery(): (request: MailRequest) => Promise<MailResult> {
  const { t } = useTranslation();
  const { mail, sharing } = useServices();
  const { confirmAction, showToast } = useFeedback();
  const { confirmShareSheet } = useDestination();

  function confirmWarnings(warnings: readonly string[]): Promise<boolean> {
    return confirmAction({
      title: t('transfer.incomplete.title'),
      message: warnings.join('\n'),
      confirmLabel: t('transfer.incomplete.action'),
    });
  }

  async function shareFile(uri: string): Promise<MailResult> {
    await sharing.shareFile(uri, ZIP_MIME_TYPE);
    return 'unknown';
  }

  return async ({ subject, uri, warnings, usesShareSheet }) => {
    if (warnings.length > 0 && !(await confirmWarnings(warnings))) return 'cancelled';
    if (usesShareSheet) return shareFile(uri);
    const result = await mail.composeMail(subject, uri).catch(() => null);
    if (result === null) return (await confirmShareSheet()) ? shareFile(uri) : 'cancelled';
    if (result !== 'cancelled') showToast({ message: t(`transfer.mailResult.${result}`) });
    return result;
  };
}
