import { t } from '@lingui/core/macro';
import { useNotifications } from '../../state/device';
import Button from '../controls/Button';
import FailureNotice from '../FailureNotice';
import Notice from '../Notice';

const NotificationsNotice = ({ askFirstTime }) => {
  const [allowed, turnOn] = useNotifications({ askFirstTime });
  if (allowed !== false) return <FailureNotice name="notifications" message={t`Reminders could not be set.`} />;
  return (
    <Notice tone="warning" message={t`Notifications are off, so no reminder will come on this device.`}>
      <Button compact label={t`Turn on notifications`} onPress={turnOn} />
    </Notice>
  );
};

export default NotificationsNotice;
