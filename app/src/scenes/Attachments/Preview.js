import { t } from '@lingui/core/macro';
import { ActivityIndicator, Image, useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import Button from '../../components/controls/Button';
import Empty from '../../components/Empty';
import Notice from '../../components/Notice';
import Progress from '../../components/Progress';
import { describeType } from '../../rules/attachments/fileTypes';
import { openInViewer, showsPdf, useOpened, usePlace } from '../../state/attachments';
import PdfPages from './PdfPages';

const SHARE_OF_WINDOW = 0.6;

/** Fetches the document, and shows it if it is a PDF or a picture. */
const Preview = ({ attachment }) => {
  const { isShown, isPicture } = describeType(attachment.file);
  const isInline = Boolean(isPicture || (isShown && showsPdf()));
  const { isReady, uri, failure, tryAgain } = useOpened(attachment, isInline);
  const { transfer } = usePlace(attachment);
  const height = Math.round(useWindowDimensions().height * SHARE_OF_WINDOW);
  const open = () => openInViewer(attachment);

  if (failure) {
    return (
      <Notice tone="danger" message={failure}>
        <Button compact label={t`Try again`} onPress={tryAgain} />
      </Notice>
    );
  }
  if (transfer?.doing === 'fetching') return <Progress icon="cloud-download-outline" doing={t`Fetching`} share={transfer.percent / 100} />;
  if (!isInline && isShown && openInViewer) {
    return (
      <Empty icon="file-document-outline" title={t`A PDF opens in another app`} message={t`App lock does not cover that app.`}>
        <Button icon="open-in-new" label={t`Open PDF`} onPress={open} />
      </Empty>
    );
  }
  if (!isInline)
    return <Empty icon="file-document-outline" title={t`This file is not shown here`} message={t`Save a copy to open it in another program.`} />;
  return (
    <>
      <Frame $height={height}>
        {!isReady && <ActivityIndicator aria-label={t`Opening`} />}
        {isReady &&
          (isPicture ? (
            <Picture alt={attachment.name} aria-label={attachment.name} source={{ uri }} resizeMode="contain" />
          ) : (
            <PdfPages name={attachment.name} uri={uri} />
          ))}
      </Frame>
      {openInViewer && <Button icon="open-in-new" label={t`Open in the phone’s viewer`} onPress={open} />}
    </>
  );
};

const Frame = styled.View`
  height: ${({ $height }) => $height}px;
  justify-content: center;
  overflow: hidden;
  border-radius: 16px;
  background-color: ${({ theme }) => theme.colors.card};
`;

const Picture = styled(Image)`
  flex: 1;
`;

export default Preview;
