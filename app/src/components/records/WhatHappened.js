import { t } from '@lingui/core/macro';
import styled from 'styled-components/native';
import { isOpen } from '../../rules/items';
import { onTwoLines } from '../../rules/words/phrases';
import { useToday } from '../../state/core/today';
import { useLargeText } from '../../state/ui/useLargeText';
import { useWhatHappened } from '../../state/useWhatHappened';
import IconButton from '../controls/IconButton';
import Shortcut from '../controls/Shortcut';

/** Beside a hearing whose day has come. */
const WhatHappened = ({ item, compact }) => {
  const toWhatHappened = useWhatHappened();
  const today = useToday();
  const largeText = useLargeText();
  if (!isOpen(item) || item.date > today) return null;
  if (compact || largeText) return <IconButton icon="clipboard-edit-outline" name={t`What happened?`} {...toWhatHappened(item)} />;
  return <Tucked icon="clipboard-edit-outline" label={onTwoLines(t`What happened?`)} name={t`What happened?`} {...toWhatHappened(item)} />;
};

const Tucked = styled(Shortcut)`
  margin-left: -10px;
`;

export default WhatHappened;
