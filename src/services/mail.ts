// TODO: not implemented yet.
export type MailService = object;
