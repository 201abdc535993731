import { t } from '@lingui/core/macro';
import Tag from '../../components/Tag';
import { isSample } from '../../rules/sample';
import DisputedTag from './DisputedTag';

/** What must be known of a case's `totals`. */
const CaseTags = ({ id, totals }) => (
  <>
    {totals.some(({ disputed }) => disputed) && <DisputedTag />}
    {isSample({ id }) && <Tag tone="warning" icon="flask-outline" label={t`Sample, not counted`} />}
  </>
);

export default CaseTags;
