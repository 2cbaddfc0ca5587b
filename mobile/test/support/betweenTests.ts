import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanupAsync, configure } from '@testing-library/react-native';
import { queryClient } from '../../src/api/queryClient';
import { dismissToast } from '../../src/components/ui/toast';
import { resetFakeApi } from '../fakeApi/server';
import { resetNotificationCentre } from './notifications';

configure({ asyncUtilTimeout: 20_000 });

afterEach(async () => {
  await cleanupAsync();
  dismissToast();
  queryClient.clear();
  resetFakeApi();
  resetNotificationCentre();
  await AsyncStorage.clear();
});
