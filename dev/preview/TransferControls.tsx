import { type ReactElement, useState } from 'react';
import { getErrorMessage } from '~/lib/errors';
import { sendFakeRequest } from '../fakes/tcp';
import { downloadBlob } from './browserTransfers';

const COMPUTER_ADDRESS = '192.0.2.23';
/** Slow enough for the progress bar to be seen with the sample data. */
const WRITE_DELAY_MS = 150;

/** Requests the zip as a browser would. Returns a summary of the response. */
async function requestDownload(): Promise<string> {
  const request = 'GET / HTTP/1.1\r\n\r\n';
  const [headBytes, ...chunks] = await sendFakeRequest(COMPUTER_ADDRESS, request, WRITE_DELAY_MS);
  const head = new TextDecoder().decode(headBytes);
  const body = new Blob(chunks);
  if (!head.includes(`Content-Length: ${body.size}\r\n`)) return 'The phone closed the connection';
  const fileName = /filename="(.+)"/.exec(head)?.[1];
  if (fileName) downloadBlob(body, fileName);
  return head.slice(0, head.indexOf('\r\n'));
}

/** Simulates a computer on the phone's Wi-Fi, against the app's real server code. */
export function TransferControls(): ReactElement {
  const [statusText, setStatusText] = useState('Export by “Local network” first.');

  async function openAddress(): Promise<void> {
    setStatusText('Waiting for the phone…');
    setStatusText(await requestDownload().catch(getErrorMessage));
  }

  return (
    <>
      <h2>Computer at {COMPUTER_ADDRESS}</h2>
      <button onClick={openAddress}>Open the phone’s address</button>
      <p data-testid="computer-status">{statusText}</p>
    </>
  );
}
