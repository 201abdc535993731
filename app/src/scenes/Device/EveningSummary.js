import Choices from '../../components/controls/Choices';
import Toggle from '../../components/controls/Toggle';
import Stack from '../../components/layout/Stack';
import { useFormats } from '../../state/core/locale';
import { useSetting } from '../../state/core/settings';
import { allowNotifications, ON_PHONE } from '../../state/device';

const TIMES = ['17:00', '18:00', '19:00', '20:00', '21:00'];
const USUAL_TIME = '18:00';

const EveningSummary = () => {
  const formats = useFormats();
  const [setting, save] = useSetting('eveningSummary');
  const change = async (on) => {
    await save(on ? { time: USUAL_TIME } : null);
    if (on) await allowNotifications();
  };
  return (
    <Stack>
      <Toggle
        label="Evening summary"
        hint="A notification that sums up tomorrow, and opens its sheet. None comes before an empty day."
        value={Boolean(setting)}
        disabled={!ON_PHONE}
        onChange={change}
      />
      {setting && (
        <Choices
          name="Time of the summary"
          options={TIMES.map((value) => ({ value, label: formats.time(value) }))}
          value={setting.time}
          onChange={(time) => save({ time })}
        />
      )}
    </Stack>
  );
};

export default EveningSummary;
