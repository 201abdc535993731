import Choices from '../../components/controls/Choices';
import Stack from '../../components/layout/Stack';
import Notice from '../../components/Notice';
import { useFormats } from '../../state/core/locale';

const ORDERS = { dayFirst: 'Day first', monthFirst: 'Month first', yearFirst: 'Year first' };

const DateOrder = ({ dates: { orders, order, settled, example }, onChange }) => {
  const formats = useFormats();
  const options = orders.map((value) => ({
    value,
    label: example.byOrder[value] ? `${ORDERS[value]}: ${formats.date(example.byOrder[value])}` : ORDERS[value],
  }));
  const message = settled
    ? `Only ${ORDERS[settled].toLowerCase()} fits every date in this file. Is that how “${example.written}” is meant?`
    : `Which date is “${example.written}”? The file does not say whether the day or the month comes first.`;
  return (
    <Stack>
      <Notice tone={order ? 'accent' : 'warning'} message={message} />
      <Choices name="Order of dates" options={options} value={order} onChange={onChange} />
    </Stack>
  );
};

export default DateOrder;
