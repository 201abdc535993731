import styled from 'styled-components/native';

/** The column at the left of a Row. It widens for large text. */
const Block = styled.View`
  min-width: 70px;
  max-width: 35%;
  padding: 0 2px;
  align-items: center;
`;

export default Block;
