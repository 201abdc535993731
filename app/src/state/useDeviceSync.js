import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { onReminderTap } from '../services/device/controls';
import { followChange, refreshDevice } from '../services/device/refresh';
import { onForeground } from '../services/platform/foreground';
import { startWithStore } from './core/queries';

const DETAILS = { meeting: 'MeetingDetail', deadline: 'DeadlineDetail' };

/** Keeps the device in step while the app is open. A return to the foreground also catches a new zone or permission. */
export const useDeviceSync = () => {
  const navigation = useNavigation();

  useEffect(() => {
    const follow = (store) => {
      refreshDevice(store);
      const stops = [
        store.subscribe((change) => followChange(store, change)),
        onForeground(() => refreshDevice(store)),
        onReminderTap(({ entity, id }) => navigation.navigate('AgendaTab', { screen: DETAILS[entity], params: { id }, initial: false })),
      ];
      return () => stops.forEach((stop) => stop());
    };
    return startWithStore(follow);
  }, [navigation]);
};
