import { t } from '@lingui/core/macro';
import Button from '../../components/controls/Button';
import Section from '../../components/layout/Section';
import ItemRow from '../../components/records/ItemRow';
import { useGo } from '../../state/core/navigation';
import { useLimit } from '../../state/core/records';
import { useCaseChains } from '../../state/hearings';
import Chain from './Chain';

/** A hearing counts once, however often it was postponed. */
const HearingsSection = ({ legalCase }) => {
  const go = useGo();
  const [limit, showMore] = useLimit(5, 25);
  const { chains = [], count } = useCaseChains({ caseId: legalCase.id, limit }) ?? {};
  const add = legalCase.status === 'active' && { name: t`Add hearing`, ...go.to('HearingForm', { caseId: legalCase.id }) };
  return (
    <Section isFirst label={t`Hearings`} count={count} add={add}>
      {chains.map((chain) => {
        const latest = chain[chain.length - 1];
        return (
          <Chain key={latest.id} hearings={chain.slice(0, -1)}>
            <ItemRow item={latest} legalCase={legalCase} />
          </Chain>
        );
      })}
      {count > chains.length && <Button kind="plain" label={t`Show more hearings`} onPress={showMore} />}
    </Section>
  );
};

export default HearingsSection;
