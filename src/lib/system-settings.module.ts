import notifee from '@notifee/react-native';
import { Linking } from 'react-native';
import type { SystemSettings } from '@/interfaces/system.interface';

export const systemSettings: SystemSettings = {
  openAppSettings: () => Linking.openSettings(),
  openAlarmSettings: () => notifee.openAlarmPermissionSettings(),
};
