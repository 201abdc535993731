import { Children } from 'react';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';

/** Short fields on one line, for as long as they fit at the user's text size. A date that can be cleared needs a `roomy` place. */
const SideBySide = ({ children, roomy }) => {
  const { fontScale } = useWindowDimensions();
  return <Line>{Children.map(children, (child) => child && <Cell $least={(roomy ? 210 : 165) * fontScale}>{child}</Cell>)}</Line>;
};

const Line = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  gap: 12px;
`;

const Cell = styled.View`
  flex: 1 1 ${({ theme, $least }) => $least * theme.textScale}px;
`;

export default SideBySide;
