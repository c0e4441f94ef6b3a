import { act, renderHook } from '@testing-library/react-native';
import { z } from 'zod';
import { UNREACHABLE } from '../../src/shared/services/apiError';
import { useSchemaForm } from '../../src/view/elements/form/useSchemaForm';
import { toast } from '../../src/view/elements/toast';

test('a save that fails after its form was left is still reported', async () => {
  const failed = jest.spyOn(toast, 'failed').mockImplementation();
  const { result, unmount } = renderHook(() =>
    useSchemaForm(z.object({}), {}, () => Promise.reject(UNREACHABLE)),
  );

  let saving;
  act(() => {
    saving = result.current.submit();
  });
  unmount();
  await saving;

  expect(failed).toHaveBeenCalledWith(UNREACHABLE);
});
