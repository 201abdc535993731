import styled from 'styled-components/native';
import { useIsPartial } from '../../state/download';
import AddButton from '../controls/AddButton';
import DownloadNotice from '../DownloadNotice';
import AboveKeyboard from './AboveKeyboard';
import Band from './Band';
import Page from './Page';

// What the browser build's page.css knows a screen by.
const MARK = { screen: true };

/**
 * The teal band with the sheet over it. `actions` sit beside the title and `band` under it; `footer` stays at the foot, above
 * the keyboard; `add` is `{ name, onPress }`. The children scroll, unless they do so themselves (`scroll={false}`).
 * `head` takes the band's place.
 */
const Screen = ({ title, actions, band, head, footer, add, scroll = true, children, ...props }) => (
  <Ground dataSet={MARK} {...props}>
    {head ?? (
      <Band title={title} actions={actions}>
        {band}
      </Band>
    )}
    <Sheet>
      {useIsPartial() && <DownloadNotice />}
      {scroll ? <Page underAddButton={Boolean(add)}>{children}</Page> : children}
      {add && <AddButton {...add} />}
      {footer && <Footer>{footer}</Footer>}
    </Sheet>
  </Ground>
);

const Ground = styled(AboveKeyboard)`
  flex: 1;
  background-color: ${({ theme }) => theme.colors.band};
`;

const Sheet = styled.View`
  flex: 1;
  overflow: hidden;
  border-top-left-radius: 16px;
  border-top-right-radius: 16px;
  background-color: ${({ theme }) => theme.colors.sheet};
`;

const Footer = styled.View`
  width: 100%;
  max-width: 760px;
  align-self: center;
  gap: 8px;
  padding: 10px 16px;
`;

export default Screen;
