import type { MailService } from '~/services/mail';

// TODO: not implemented yet.
export const mail: MailService = {};
