import Text from '../../components/Text';
import { useOverdueLeftOut } from '../../state/papers';

/** Goes beside every way to the sheet. */
const OverdueLeftOut = ({ date }) =>
  useOverdueLeftOut(date) ? (
    <Text role="status" variant="detail" tone="warning" centered>
      Overdue deadlines are not on this day’s sheet.
    </Text>
  ) : null;

export default OverdueLeftOut;
