import { act, renderHook, waitFor } from '@testing-library/react-native';
import { createTestDatabase } from '../../dev/testing/testStorage';
import { useDatabaseQuery } from './useQuery';

it('keeps its data if a reload fails', async () => {
  const database = await createTestDatabase();
  const loadData = jest
    .fn()
    .mockResolvedValueOnce(7)
    .mockRejectedValue(new Error('disk I/O error'));
  const { result } = renderHook(() => useDatabaseQuery(database, loadData));
  await waitFor(() => expect(result.current.status).toBe('ready'));

  await act(() => database.write(async () => undefined));

  expect(result.current).toMatchObject({ status: 'error', data: 7 });
});
