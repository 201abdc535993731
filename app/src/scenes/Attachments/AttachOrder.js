import { t } from '@lingui/core/macro';
import Button from '../../components/controls/Button';
import Stack from '../../components/layout/Stack';
import { useAttachments } from '../../state/attachments';
import { useAttach } from '../../state/useAttach';
import AttachmentRow from './AttachmentRow';

const MOST_SHOWN = 3;

/** For "What happened?". The order is attached at once, whether or not the form is saved. */
const AttachOrder = ({ hearing }) => {
  const { items = [] } = useAttachments({ parentId: hearing.id, limit: MOST_SHOWN }) ?? {};
  const attach = useAttach(hearing.id, { label: t({ message: 'Attach the order', comment: 'The court’s order' }) });
  return (
    <Stack>
      {items.map((attachment) => attachment.parentId === hearing.id && <AttachmentRow key={attachment.id} attachment={attachment} />)}
      <Button kind="plain" {...attach} />
    </Stack>
  );
};

export default AttachOrder;
