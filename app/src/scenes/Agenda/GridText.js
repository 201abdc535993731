import styled from 'styled-components/native';
import Text from '../../components/Text';

/** Text of the month grid, whose seven columns leave it little room to grow. */
const GridText = ({ size = 12, ...props }) => <Words $size={size} variant="caption" maxFontSizeMultiplier={1.2} numberOfLines={1} {...props} />;

const Words = styled(Text)`
  font-size: ${({ $size }) => $size}px;
  line-height: ${({ $size }) => $size + 4}px;
`;

export default GridText;
