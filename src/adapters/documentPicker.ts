import { getDocumentAsync } from 'expo-document-picker';
import type { DocumentPickerService } from '~/services/documentPicker';

export const documentPicker: DocumentPickerService = {
  async pickDocument() {
    // Android providers report CSV and JSON under many MIME types and grey out any mismatch.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const asset = assets?.[0];
    return asset ? { uri: asset.uri, name: asset.name } : null;
  },
};
