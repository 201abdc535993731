import { t } from '@lingui/core/macro';
import styled from 'styled-components/native';
import Button from '../../components/controls/Button';
import IconButton from '../../components/controls/IconButton';
import Screen from '../../components/layout/Screen';
import Stack from '../../components/layout/Stack';
import DeleteButton from '../../components/records/DeleteButton';
import Loaded from '../../components/records/Loaded';
import Text from '../../components/Text';
import { describeParent } from '../../rules/attachments/words';
import { joinParts } from '../../rules/words/text';
import { saveCopy, shareAttachment, useAttachment } from '../../state/attachments';
import { useFormats } from '../../state/core/locale';
import { useGo } from '../../state/core/navigation';
import { readRecordAhead, useRecord } from '../../state/core/records';
import Corrections from '../Slips/Corrections';
import { AttachmentState } from './AttachmentRow';
import Preview from './Preview';

const Detail = ({ attachment }) => {
  const go = useGo();
  const formats = useFormats();
  const parent = useRecord(attachment.parentId);
  const legalCase = useRecord(parent?.entity === 'case' ? parent.id : parent?.caseId);
  const canChange = legalCase?.status !== 'archived';
  const rename = () => go.open('RenameAttachment', { id: attachment.id });
  return (
    <Screen
      title={t`Document`}
      actions={canChange && <IconButton tone="onBand" icon="pencil-outline" name={t`Rename`} onPress={rename} />}
      footer={
        <Stack row>
          {shareAttachment && <Half icon="share-variant-outline" label={t`Share`} onPress={() => shareAttachment(attachment)} />}
          <Half kind="primary" icon="content-save-outline" label={t`Save a copy`} onPress={() => saveCopy(attachment)} />
        </Stack>
      }>
      <Stack gap={4}>
        <Text variant="heading" selectable>
          {attachment.name}
        </Text>
        <Text variant="detail" tone="muted">
          {joinParts(legalCase?.title, parent?.date && describeParent(parent, formats))}
        </Text>
        <AttachmentState attachment={attachment} />
      </Stack>
      <Preview attachment={attachment} />
      {canChange && <Corrections record={attachment} />}
      {canChange && <DeleteButton record={attachment} />}
    </Screen>
  );
};

const AttachmentDetail = ({ route }) => <Loaded record={useAttachment(route.params.id)}>{(attachment) => <Detail attachment={attachment} />}</Loaded>;

const Half = styled(Button)`
  flex-grow: 1;
`;

AttachmentDetail.readAhead = readRecordAhead;

export default AttachmentDetail;
