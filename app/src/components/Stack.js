import styled from 'styled-components/native';

/** Children in a column, or with `row` in a row that wraps, `gap` points apart. `fill` takes the room that is left. */
const Stack = ({ row, gap = 8, fill, ...props }) => <Box $row={row} $gap={gap} $fill={fill} {...props} />;

const Box = styled.View`
  gap: ${({ $gap }) => $gap}px;
  ${({ $row }) => $row && 'flex-direction: row; flex-wrap: wrap; align-items: center;'}
  ${({ $fill }) => $fill && 'flex: 1;'}
`;

export default Stack;
