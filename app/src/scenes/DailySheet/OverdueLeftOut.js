import { t } from '@lingui/core/macro';
import Text from '../../components/Text';
import { useOverdueLeftOut } from '../../state/papers';

const CLEAR_OF_THE_LINE = { paddingTop: 6 };

/** Goes beside every way to the sheet. */
const OverdueLeftOut = ({ date }) =>
  useOverdueLeftOut(date) ? (
    <Text role="status" variant="caption" tone="warning" centered style={CLEAR_OF_THE_LINE}>{t`Overdue deadlines are not on this day’s sheet.`}</Text>
  ) : null;

export default OverdueLeftOut;
