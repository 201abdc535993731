import { t } from '@lingui/core/macro';
import Row from '../../components/layout/Row';
import { useGo } from '../../state/core/navigation';

/** Among a sheet's options, which it closes as it opens its form. */
const RecipientsRow = ({ options: { recipients }, close }) => {
  const go = useGo();
  const open = () => {
    close();
    go.open('SheetRecipients');
  };
  const detail = recipients.length ? t`E-mail goes to ${{ addresses: recipients.join(', ') }}` : t`The addresses that E-mail fills in`;
  return <Row icon="email-outline" title={t`Recipients`} detail={detail} onPress={open} />;
};

export default RecipientsRow;
