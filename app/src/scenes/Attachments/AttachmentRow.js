import Row from '../../components/layout/Row';
import Stack from '../../components/layout/Stack';
import ItemFlags from '../../components/records/ItemFlags';
import Tag from '../../components/Tag';
import Text from '../../components/Text';
import { describeType } from '../../rules/attachments/fileTypes';
import { describeFile, describeParent } from '../../rules/attachments/words';
import { describeFailure } from '../../rules/words/failures';
import { usePlace } from '../../state/attachments';
import { useFormats } from '../../state/core/locale';
import { useGo } from '../../state/core/navigation';
import { useRecord } from '../../state/core/records';

/** A document's type and size, where its bytes are, and why they have not reached the cloud. */
export const AttachmentState = ({ attachment }) => {
  const { tag, transfer } = usePlace(attachment);
  const { isHere, isInCloud } = attachment.place;
  return (
    <Stack gap={4}>
      <Stack row gap={6}>
        <Text variant="caption" tone="muted">
          {describeFile(attachment.file)}
        </Text>
        <Tag {...tag} />
        <ItemFlags item={attachment} />
      </Stack>
      {isHere && !isInCloud && Boolean(transfer?.failure) && (
        <Text variant="caption" tone="warning">
          {describeFailure(transfer.failure)}
        </Text>
      )}
    </Stack>
  );
};

const AttachmentRow = ({ attachment, saysParent }) => {
  const go = useGo();
  const formats = useFormats();
  const parent = useRecord(attachment.parentId);
  return (
    <Row
      icon={describeType(attachment.file).isPicture ? 'image-outline' : 'file-document-outline'}
      title={attachment.name}
      subtitle={saysParent && parent && describeParent(parent, formats)}
      ink={parent?.entity}
      {...go.to('AttachmentDetail', { id: attachment.id })}>
      <AttachmentState attachment={attachment} />
    </Row>
  );
};

export default AttachmentRow;
