import { useState } from 'react';
import styled from 'styled-components/native';
import Button from '../controls/Button';
import Touchable from '../controls/Touchable';
import Icon from '../Icon';
import Text from '../Text';
import Stack from './Stack';

/** A collapsible part of a screen, headed "Label (count)". `add` is `{ name, onPress }`. */
const Section = ({ label, count, add, startsOpen = true, children }) => {
  const [open, setOpen] = useState(startsOpen);
  const heading = count === undefined ? label : `${label} (${count})`;
  return (
    <Stack>
      <Head>
        <Toggle aria-label={heading} aria-expanded={open} onPress={() => setOpen(!open)}>
          <Icon name={open ? 'chevron-down' : 'chevron-right'} tone="muted" />
          <Text variant="heading">{heading}</Text>
        </Toggle>
        {add && <Button compact kind="plain" icon="plus" label="Add" {...add} />}
      </Head>
      {open && children}
    </Stack>
  );
};

const Head = styled.View`
  flex-direction: row;
  align-items: center;
  margin: 0 -6px;
`;

const Toggle = styled(Touchable)`
  flex: 1;
  flex-direction: row;
  align-items: center;
  gap: 2px;
`;

export default Section;
