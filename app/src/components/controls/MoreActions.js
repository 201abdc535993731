import { t } from '@lingui/core/macro';
import { useState } from 'react';
import Popup from '../layout/Popup';
import Stack from '../layout/Stack';
import { CloseMenu } from './Button';
import IconButton from './IconButton';

/** In a screen's band: its rarer actions. The children are Buttons, and a press on one closes the menu, so none can keep a state. */
const MoreActions = ({ children }) => {
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      <IconButton icon="dots-vertical" name={t`More actions`} tone="onBand" style={AT_THE_EDGE} onPress={() => setOpen(true)} />
      {open && (
        <Popup title={t`More actions`} onClose={close}>
          <CloseMenu value={close}>
            <Stack gap={0}>{children}</Stack>
          </CloseMenu>
        </Popup>
      )}
    </>
  );
};

const AT_THE_EDGE = { marginRight: -12, marginLeft: -4 };

export default MoreActions;
