import { useNavigation } from '@react-navigation/native';
import upperFirst from 'lodash/upperFirst';
import { useEffect } from 'react';
import { onReminderTap } from '../../services/device/controls';
import { followChange, followSetting, refreshDevice } from '../../services/device/refresh';
import { onForeground } from '../../services/platform/foreground';
import { onSettingChange } from '../../services/platform/settings';
import { startWithStore } from '../core/queries';

const routeOf = ({ item, date }) =>
  item ? { screen: `${upperFirst(item.entity)}Detail`, params: { id: item.id } } : { screen: 'DailySheet', params: { date } };

/** Keeps the device in step while the app is open. A return to the foreground also catches a new zone or permission. */
export const useDeviceSync = () => {
  const navigation = useNavigation();

  useEffect(() => {
    const follow = (store) => {
      refreshDevice(store);
      const stops = [
        store.subscribe((change) => followChange(store, change)),
        onSettingChange((name) => followSetting(store, name)),
        onForeground(() => refreshDevice(store)),
        onReminderTap((reminder) => navigation.navigate('AgendaTab', { ...routeOf(reminder), initial: false })),
      ];
      return () => stops.forEach((stop) => stop());
    };
    return startWithStore(follow);
  }, [navigation]);
};
