import { t } from '@lingui/core/macro';
import Button from '../../components/controls/Button';
import Section from '../../components/layout/Section';
import { useAttachments } from '../../state/attachments';
import { useLimit } from '../../state/core/records';
import { useAttach } from '../../state/useAttach';
import AttachmentRow from './AttachmentRow';

/** A case's documents with its items', or an item's. A hearing's are those of its whole chain. */
const AttachmentsSection = ({ parent, canAttach }) => {
  const [limit, showMore] = useLimit(5, 25);
  const { items = [], count } = useAttachments({ parentId: parent.id, limit }) ?? {};
  const attach = useAttach(parent.id, { enabled: canAttach });
  if (!canAttach && !count) return null;
  return (
    <Section label={t`Documents`} count={count} add={canAttach && attach}>
      {items.map((attachment) => (
        <AttachmentRow key={attachment.id} attachment={attachment} saysParent={attachment.parentId !== parent.id} />
      ))}
      {count > items.length && <Button kind="plain" label={t`Show more documents`} onPress={showMore} />}
    </Section>
  );
};

export default AttachmentsSection;
