const IPV4_PATTERN = /^\d{1,3}(\.\d{1,3}){3}$/;
const UNUSABLE_PREFIXES = ['0.', '127.', '169.254.'];

/** Returns false for an unspecified, loopback or link-local `address`, and for one that is not IPv4. */
export function isUsableAddress(address: string): boolean {
  return (
    IPV4_PATTERN.test(address) && !UNUSABLE_PREFIXES.some((prefix) => address.startsWith(prefix))
  );
}
