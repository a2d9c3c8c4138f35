import { isUsableAddress } from './ipAddress';

it.each([
  ['192.0.2.10', true],
  ['0.0.0.0', false],
  ['169.254.3.4', false],
  ['127.0.0.1', false],
  ['', false],
])('rates %p as usable: %p', (address, expectedResult) => {
  expect(isUsableAddress(address)).toBe(expectedResult);
});
