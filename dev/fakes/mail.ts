import type { MailService } from '~/services/mail';
import type { FakeEnvironment } from './simulation';

// TODO: not implemented yet.
export function createFakeMail(_environment: FakeEnvironment): MailService {
  return {};
}
