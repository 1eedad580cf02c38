import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { DeviceStorage } from '@/shared/ports';

export const nativeStorage: DeviceStorage = { open: createAsyncStorage };
