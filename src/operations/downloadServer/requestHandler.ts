import type { Language } from '~/i18n/languages';
import { serializeDeniedResponse, serializeDownloadHead, serializeHead } from '~/lib/http/response';
import type { FileService } from '~/services/files';
import { readFileChunks } from '../fileStreams';
import type { HttpConnection } from './httpConnection';

export interface ServedFile {
  uri: string;
  fileName: string;
  byteCount: number;
}

export type DownloadStatus = 'downloading' | 'completed' | 'interrupted';

interface RequestContext {
  files: FileService;
  file: ServedFile;
  language: Language;
  requestAccess(address: string): Promise<boolean>;
  /** Called at the start and the end of a download, and for each whole percent in between. */
  onDownloadChange(status: DownloadStatus, sentByteCount: number): void;
}

async function sendFile(connection: HttpConnection, context: RequestContext): Promise<void> {
  const { files, file, onDownloadChange } = context;
  let sentByteCount = 0;
  let reportedByteCount = 0;
  onDownloadChange('downloading', 0);
  try {
    await readFileChunks(files, file.uri, async (chunk) => {
      await connection.writeBytes(chunk);
      sentByteCount += chunk.length;
      if (sentByteCount - reportedByteCount < file.byteCount / 100) return;
      reportedByteCount = sentByteCount;
      onDownloadChange('downloading', sentByteCount);
    });
  } finally {
    onDownloadChange(sentByteCount === file.byteCount ? 'completed' : 'interrupted', sentByteCount);
  }
}

/** Answers one request. Not even the file's name or size is sent before access is granted. */
export async function handleRequest(
  connection: HttpConnection,
  context: RequestContext,
): Promise<void> {
  const request = await connection.readRequest();
  if ('errorStatus' in request) return connection.writeBytes(serializeHead(request.errorStatus, 0));

  if (await context.requestAccess(connection.remoteAddress)) {
    const { fileName, byteCount } = context.file;
    await connection.writeBytes(serializeDownloadHead(fileName, byteCount));
    if (request.method === 'GET') await sendFile(connection, context);
  } else {
    const { head, body } = serializeDeniedResponse(context.language);
    await connection.writeBytes(head);
    if (request.method === 'GET') await connection.writeBytes(body);
  }
}
