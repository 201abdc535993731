import styled from 'styled-components/native';
import Text from './Text';

/** `facts` is { label: value }, side by side where they fit. Those with no value are left out. */
const Facts = ({ facts }) => {
  const known = Object.entries(facts).filter(([, value]) => value);
  if (!known.length) return null;
  return (
    <Grid>
      {known.map(([label, value]) => (
        <Fact key={label}>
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
  flex-grow: 1;
  min-width: 45%;
  max-width: 100%;
`;

export default Facts;
