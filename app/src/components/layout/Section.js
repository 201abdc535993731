import { t } from '@lingui/core/macro';
import { createContext, useContext, useState } from 'react';
import styled from 'styled-components/native';
import Button from '../controls/Button';
import Touchable from '../controls/Touchable';
import Icon from '../Icon';
import Text from '../Text';
import Afterwards from './Afterwards';
import Stack from './Stack';

// Within `Sections`, which of them are being drawn: the 'empty' or the 'filled'.
const Drawing = createContext(null);

/**
 * Sections of which the empty take no room: their add buttons share one row, above the others.
 * All but the one that `isFirst` draw their rows afterwards.
 */
export const Sections = ({ children }) => (
  <>
    <Stack row gap={6}>
      <Drawing value="empty">{children}</Drawing>
    </Stack>
    <Drawing value="filled">{children}</Drawing>
  </>
);

/**
 * A collapsible part of a screen, headed "Label (count)". `add` is `{ name, onPress }`. `alsoAdd` is another way to fill it, which
 * follows its children and stays on offer while it is empty.
 */
const Section = ({ label, count, add, alsoAdd, startsOpen = true, isFirst, children }) => {
  const [open, setOpen] = useState(startsOpen);
  const drawing = useContext(Drawing);
  if (drawing === 'empty') {
    return (
      count === 0 && (
        <>
          {add && <Button compact label={add.name} {...add} />}
          {alsoAdd}
        </>
      )
    );
  }
  if (drawing === 'filled' && !count) return null;

  const heading = count === undefined ? label : `${label} (${count})`;
  return (
    <Stack>
      <Head>
        <Toggle aria-label={heading} aria-expanded={open} onPress={() => setOpen(!open)}>
          <Icon name={open ? 'chevron-down' : 'chevron-right'} tone="muted" />
          <Text variant="heading">{heading}</Text>
        </Toggle>
        {add && <Button compact kind="plain" icon="plus" label={t`Add`} {...add} />}
      </Head>
      {open && (drawing && !isFirst ? <Afterwards>{children}</Afterwards> : children)}
      {open && alsoAdd && <Stack row>{alsoAdd}</Stack>}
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
