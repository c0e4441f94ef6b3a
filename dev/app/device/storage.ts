import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../../../src/shared/device';
import { phone } from './controls';

const database = createAsyncStorage('rumfa');

function counted<Result>(call: Promise<Result>): Promise<Result> {
  phone.storageCalls += 1;
  return call.finally(() => (phone.storageCalls -= 1));
}

export const storage: KeyValueStorage = {
  getItem: key => counted(database.getItem(key)),
  getMany: keys => counted(database.getMany(keys)),
  getAllKeys: () => counted(database.getAllKeys()),
  setMany: entries => counted(database.setMany(entries)),
  removeMany: keys => counted(database.removeMany(keys)),
};
