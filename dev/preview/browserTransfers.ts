import { createId } from '~/lib/ids';
import type { DocumentPickerService } from '~/services/documentPicker';
import { browserFiles, readBlob, writeBlob } from './browserFiles';

export function downloadBlob(blob: Blob, fileName: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
}

export async function downloadFile(uri: string): Promise<void> {
  downloadBlob(await readBlob(uri), decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1)));
}

function chooseFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

export const browserDocumentPicker: DocumentPickerService = {
  async pickDocument() {
    const file = await chooseFile();
    if (!file) return null;
    const uri = browserFiles.getCacheUri(`picked/${createId()}`);
    await writeBlob(uri, file);
    return { uri, name: file.name };
  },
};
