import type { MailService } from '~/services/mail';
import type { FakeEnvironment } from './simulation';

/** Like Android's composer, it cannot tell whether the message was sent. */
export function createFakeMail({ simulation, deliverFile }: FakeEnvironment): MailService {
  return {
    isAvailable: async () => simulation.getState().hasMailAccount,
    async composeMail(_subject, attachmentUri) {
      if (!simulation.getState().hasMailAccount) throw new Error('no mail account is configured');
      await deliverFile(attachmentUri);
      return 'unknown';
    },
  };
}
