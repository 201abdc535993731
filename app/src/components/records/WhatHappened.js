import styled from 'styled-components/native';
import { isOpen } from '../../rules/items';
import { useToday } from '../../state/core/today';
import { useLargeText } from '../../state/ui/useLargeText';
import { useWhatHappened } from '../../state/useWhatHappened';
import Shortcut from '../controls/Shortcut';

/** Beside a hearing whose day has come. */
const WhatHappened = ({ item }) => {
  const askWhatHappened = useWhatHappened();
  const today = useToday();
  if (useLargeText() || !isOpen(item) || item.date > today) return null;
  return <Tucked icon="clipboard-edit-outline" label={'What\nhappened?'} name="What happened?" onPress={() => askWhatHappened(item)} />;
};

const Tucked = styled(Shortcut)`
  margin-left: -10px;
`;

export default WhatHappened;
