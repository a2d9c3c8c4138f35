const ANSWER_TIMEOUT_MS = 60_000;

export type AccessStatus = 'pending' | 'allowed' | 'denied' | 'expired';

export interface AccessControl {
  /** Resolves with the user's answer for `address`. Only an expired question is asked again. */
  requestAccess(address: string): Promise<boolean>;
  /** Does nothing unless a question about `address` is pending. */
  answerRequest(address: string, isAllowed: boolean): void;
  expirePendingRequests(): void;
}

export function createAccessControl(
  onStatusChange: (address: string, status: AccessStatus) => void,
): AccessControl {
  const answers = new Map<string, Promise<boolean>>();
  const pendingRequests = new Map<string, (status: AccessStatus) => void>();

  function askUser(address: string): Promise<boolean> {
    return new Promise((resolve) => {
      const timer = setTimeout(() => settleRequest('expired'), ANSWER_TIMEOUT_MS);
      function settleRequest(status: AccessStatus): void {
        clearTimeout(timer);
        pendingRequests.delete(address);
        if (status === 'expired') answers.delete(address);
        onStatusChange(address, status);
        resolve(status === 'allowed');
      }
      pendingRequests.set(address, settleRequest);
      onStatusChange(address, 'pending');
    });
  }

  return {
    requestAccess(address) {
      const answer = answers.get(address) ?? askUser(address);
      answers.set(address, answer);
      return answer;
    },
    answerRequest: (address, isAllowed) =>
      pendingRequests.get(address)?.(isAllowed ? 'allowed' : 'denied'),
    expirePendingRequests: () =>
      pendingRequests.forEach((settleRequest) => settleRequest('expired')),
  };
}
