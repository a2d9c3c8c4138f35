/** Only iOS reports `sent` or `cancelled`. */
export type MailResult = 'sent' | 'cancelled' | 'unknown';

export interface MailService {
  /** Can resolve with true although `composeMail` then rejects. Never rejects itself. */
  isAvailable(): Promise<boolean>;
  /** Opens the composer. The mail app may read `attachmentUri` long after this resolves. */
  composeMail(subject: string, attachmentUri: string): Promise<MailResult>;
}
