import { Children } from 'react';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';

/** Short fields on one line, for as long as they fit at the user's text size. */
const SideBySide = ({ children }) => {
  const { fontScale } = useWindowDimensions();
  return <Line>{Children.map(children, (child) => child && <Cell $scale={fontScale}>{child}</Cell>)}</Line>;
};

const Line = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  gap: 12px;
`;

const Cell = styled.View`
  flex: 1 1 ${({ theme, $scale }) => 165 * $scale * theme.textScale}px;
`;

export default SideBySide;
