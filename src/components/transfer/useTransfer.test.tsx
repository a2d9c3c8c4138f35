import { act, renderHook, waitFor } from '@testing-library/react-native';
import { readdirSync } from 'node:fs';
import type { ReactNode } from 'react';
import '~/i18n';
import { writeFileBytes } from '~/operations/fileStreams';
import { ServicesContext } from '~/services/context';
import type { MailService } from '~/services/mail';
import { StoresContext } from '~/stores/context';
import { createStores } from '~/stores/createStores';
import { createTestServices } from '../../../dev/testing/testServices';
import type { TransferRequest } from './transferState';
import { useTransfer } from './useTransfer';

const ESTIMATED_BYTE_COUNT = 100;

interface MailScenario {
  composeMail: MailService['composeMail'];
  byteCount?: number;
  /** The title of the expected dialog, and the value of the action to choose. Null is Cancel. */
  dialogAnswer?: [expectedTitle: string, value: string | null];
}

/** Runs a transfer through the e-mail channel, and returns its observable effects. */
async function runMailTransfer({
  composeMail,
  byteCount = ESTIMATED_BYTE_COUNT,
  dialogAnswer,
}: MailScenario) {
  const services = {
    ...createTestServices(),
    mail: { isAvailable: async () => true, composeMail },
  };
  const stores = createStores(services);
  await stores.records.getState().openRecords();
  await stores.settings.getState().updateSettings({ exportChannel: 'email' });
  const { result } = renderHook(useTransfer, {
    wrapper: ({ children }: { children: ReactNode }) => (
      <ServicesContext value={services}>
        <StoresContext value={stores}>{children}</StoresContext>
      </ServicesContext>
    ),
  });
  let isDelivered = false;
  const request: TransferRequest = {
    subject: 'Export',
    fileName: 'export.zip',
    estimatedByteCount: ESTIMATED_BYTE_COUNT,
    contents: { excursionId: null, formats: ['csv'], includePhotos: false },
    buildArchive: (uri) =>
      writeFileBytes(services.files, uri, new Uint8Array(byteCount)).then(() => []),
    onDelivered: () => (isDelivered = true),
  };

  let transferPromise = Promise.resolve();
  act(() => void (transferPromise = result.current.startTransfer(request)));
  if (dialogAnswer) {
    const [expectedTitle, value] = dialogAnswer;
    await waitFor(() => expect(stores.dialog.getState().dialog?.title).toBe(expectedTitle), {
      timeout: 10_000,
    });
    stores.dialog.getState().closeDialog(value);
  }
  await act(() => transferPromise);

  return {
    isDelivered,
    phase: result.current.state.phase,
    toastMessage: stores.toast.getState().toast?.message,
    deliveredUris: services.deliveredUris,
    cachedZipCount: readdirSync(services.files.getCacheUri('exports')).length,
  };
}

const CANCELLED_RESULT = {
  isDelivered: false,
  phase: 'idle',
  deliveredUris: [],
  cachedZipCount: 0,
};

it('reports a sent message and keeps its attachment', async () => {
  const result = await runMailTransfer({ composeMail: async () => 'sent' });

  expect(result).toMatchObject({
    isDelivered: true,
    toastMessage: 'The e-mail is in your outbox.',
    cachedZipCount: 1,
  });
});

it('deletes the attachment of a discarded message', async () => {
  expect(await runMailTransfer({ composeMail: async () => 'cancelled' })).toEqual(CANCELLED_RESULT);
});

describe('a composer that rejects although it is available', () => {
  const composeMail = () => Promise.reject(new Error('no activity handles the intent'));

  it('is replaced by the share sheet, without a claim that a message was sent', async () => {
    const result = await runMailTransfer({
      composeMail,
      dialogAnswer: ['Mail not available', 'confirm'],
    });

    expect(result).toMatchObject({
      deliveredUris: [expect.stringMatching(/export\.zip$/)],
      toastMessage: undefined,
      cachedZipCount: 1,
    });
  });

  it('leaves no zip if the share sheet is declined', async () => {
    const result = await runMailTransfer({
      composeMail,
      dialogAnswer: ['Mail not available', null],
    });

    expect(result).toEqual(CANCELLED_RESULT);
  });
});

describe('a zip that exceeds 20 MB although its estimate does not', () => {
  function answerSizeWarning(value: string | null) {
    return runMailTransfer({
      composeMail: async () => 'sent',
      byteCount: 20_000_001,
      dialogAnswer: ['Too large for most mailboxes', value],
    });
  }

  it('can be saved for a computer instead', async () => {
    expect(await answerSizeWarning('files')).toEqual({
      isDelivered: true,
      phase: 'saved',
      deliveredUris: [expect.stringMatching(/Documents\/export\.zip$/)],
      cachedZipCount: 0,
    });
  });

  it('can be sent anyway', async () => {
    expect((await answerSizeWarning('email')).toastMessage).toBe('The e-mail is in your outbox.');
  });

  it('is deleted if the warning is cancelled', async () => {
    expect(await answerSizeWarning(null)).toEqual(CANCELLED_RESULT);
  });
});
