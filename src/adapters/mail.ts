import { composeAsync, isAvailableAsync, MailComposerStatus } from 'expo-mail-composer';
import { Platform } from 'react-native';
import type { MailService } from '~/services/mail';

export const mail: MailService = {
  isAvailable: () => isAvailableAsync().catch(() => false),

  async composeMail(subject, attachmentUri) {
    const { status } = await composeAsync({ subject, attachments: [attachmentUri] });
    // Android reports SENT even if the user discards the message.
    if (Platform.OS === 'android') return 'unknown';
    if (status === MailComposerStatus.SENT) return 'sent';
    return status === MailComposerStatus.CANCELLED ? 'cancelled' : 'unknown';
  },
};
