import { createContext, useContext } from 'react';
import styled from 'styled-components/native';

/** In a tablet's list, what is open beside it: a record's id, or else a route's name. */
export const OpenBeside = createContext(null);

/** A Row's ground. It is outlined while what it `opens` is open beside its list. */
const Card = ({ tone, opens, children }) => {
  const isOpen = useContext(OpenBeside) === opens;
  return (
    <Ground $tone={tone ?? (isOpen && 'accent')} aria-current={isOpen || undefined}>
      {children}
      {isOpen && <Outline />}
    </Ground>
  );
};

const Ground = styled.View`
  border-radius: 16px;
  background-color: ${({ theme, $tone }) => theme.colors[`${$tone}Tint`] ?? theme.colors.card};
`;

const Outline = styled.View`
  position: absolute;
  top: 0;
  right: 0;
  bottom: 0;
  left: 0;
  border-radius: 16px;
  border: 2px solid ${({ theme }) => theme.colors.accent};
  pointer-events: none;
`;

export default Card;
