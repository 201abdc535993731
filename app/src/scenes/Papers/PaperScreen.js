import { t } from '@lingui/core/macro';
import { useState } from 'react';
import styled from 'styled-components/native';
import BandButton from '../../components/controls/BandButton';
import Button from '../../components/controls/Button';
import Choices from '../../components/controls/Choices';
import IconButton from '../../components/controls/IconButton';
import LanguageRow from '../../components/controls/LanguageRow';
import Field from '../../components/form/Field';
import HtmlPage from '../../components/HtmlPage';
import Popup from '../../components/layout/Popup';
import Screen from '../../components/layout/Screen';
import Stack from '../../components/layout/Stack';
import Loaded from '../../components/records/Loaded';
import { PAPERS } from '../../rules/sheet/paper';
import { usePaper, useSheetOptions } from '../../state/papers';
import { useLargeText } from '../../state/ui/useLargeText';

const SIZES = Object.keys(PAPERS).map((paper) => ({ value: paper, label: paper }));

const Outputs = ({ print, email, share, onOutput = ({ send }) => send() }) => {
  const Output = useLargeText() ? WideIcon : WideButton;
  return (
    <Stack row gap={6}>
      <Output label={t`Print`} icon="printer-outline" kind="primary" onPress={() => onOutput({ send: print })} />
      <Output label={t({ message: 'E-mail', context: 'verb' })} icon="email-outline" onPress={() => onOutput({ send: email })} />
      <Output label={t`Share PDF`} icon="share-variant-outline" onPress={() => onOutput({ send: share })} />
    </Stack>
  );
};

/**
 * Any paper (`asked`: see state/papers.js), with the whole screen for its preview. `renderOptions({ options, change, close })` gives
 * its own options, and `notice` goes over the buttons. `onOutput({ send })` stands between a button and its paper going out.
 */
const PaperScreen = ({ title, asked, band, notice, renderOptions, onOutput }) => {
  const { html, language, chooseLanguage, outputs } = usePaper(asked);
  const [options, change] = useSheetOptions();
  const [choosing, setChoosing] = useState(false);
  const open = () => setChoosing(true);
  const close = () => setChoosing(false);
  if (html === null) return <Loaded record={null} />;
  return (
    <Screen
      title={title}
      scroll={false}
      band={band}
      actions={<BandButton icon="tune-variant" label={t`Options`} onPress={open} />}
      footer={
        <>
          {notice}
          <Outputs {...outputs} onOutput={onOutput} />
        </>
      }>
      <Paper>{html && <HtmlPage name={t`Sheet preview`} html={html} />}</Paper>
      {choosing && options && (
        <Popup title={t`Options`} closeLabel={t({ message: 'Done', context: 'closes a dialog' })} onClose={close}>
          <Field label={t`Paper`}>
            <Choices name={t`Paper`} options={SIZES} value={options.paper} onChange={(paper) => change({ paper })} />
          </Field>
          {language && <LanguageRow value={language} onChange={chooseLanguage} />}
          {renderOptions?.({ options, change, close })}
        </Popup>
      )}
    </Screen>
  );
};

const Paper = styled.View`
  flex: 1;
  border-bottom-width: 1px;
  border-color: ${({ theme }) => theme.colors.line};
  background-color: ${({ theme }) => theme.colors.paper};
`;

const WideButton = styled(Button).attrs({ compact: true })`
  flex-grow: 1;
  padding: 8px 6px;
`;

const WideIcon = styled(IconButton).attrs(({ label }) => ({ name: label }))`
  flex-grow: 1;
`;

export default PaperScreen;
