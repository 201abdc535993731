import styled from 'styled-components/native';
import { useLargeText } from '../state/ui/useLargeText';
import Text from './Text';

const FITS_A_COLUMN = 24;
// Such as an e-mail address, which a column would break.
const LONG_WORD = /\S{17}/;

/** `facts` is { label: value }, side by side where they fit. Those with no value are left out. */
const Facts = ({ facts }) => {
  const largeText = useLargeText();
  const known = Object.entries(facts).filter(([, value]) => value);
  if (!known.length) return null;
  return (
    <Grid>
      {known.map(([label, value]) => (
        <Fact key={label} $wide={largeText || value.length > FITS_A_COLUMN || LONG_WORD.test(value)}>
          <Text variant="caption" tone="muted">
            {label}
          </Text>
          <Text selectable>{value}</Text>
        </Fact>
      ))}
    </Grid>
  );
};

const Grid = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  gap: 12px;
`;

const Fact = styled.View`
  flex: 1 1 ${({ $wide }) => ($wide ? 100 : 45)}%;
`;

export default Facts;
