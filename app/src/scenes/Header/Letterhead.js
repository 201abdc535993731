import { t } from '@lingui/core/macro';
import styled from 'styled-components/native';
import Stack from '../../components/layout/Stack';
import Text from '../../components/Text';
import { letterheadOf } from '../../rules/sheet/letterhead';
import { joinParts } from '../../rules/words/text';

/** The header's values as they are set out. With `brief`, only who and which practice. `children` stand in when it is empty. */
const Letterhead = ({ values, brief, children = null }) => {
  const { heading, under, reach, logo } = letterheadOf(values);
  const details = [under, !brief && joinParts(...reach)].filter(Boolean);
  if (!heading && !details.length && !logo) return children;
  const lines = brief ? 2 : undefined;
  return (
    <Line>
      <Stack fill gap={1}>
        {Boolean(heading) && (
          <Text variant={brief ? 'strong' : 'heading'} numberOfLines={lines}>
            {heading}
          </Text>
        )}
        {details.map((detail, index) => (
          <Text key={index} variant="detail" tone="muted" numberOfLines={lines}>
            {detail}
          </Text>
        ))}
      </Stack>
      {logo && <Logo accessible role="img" aria-label={t`Logo`} source={{ uri: logo }} resizeMode="contain" />}
    </Line>
  );
};

const Line = styled.View`
  flex-direction: row;
  align-items: center;
  gap: 12px;
`;

// Logos are drawn for white paper, so they keep it in the dark.
const Logo = styled.Image`
  width: 72px;
  height: 44px;
  border-radius: 6px;
  background-color: ${({ theme }) => theme.colors.paper};
`;

export default Letterhead;
