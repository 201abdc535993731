import { plural, t } from '@lingui/core/macro';
import { useState } from 'react';
import Button from '../../components/controls/Button';
import Line, { Lines } from '../../components/layout/Line';
import OverdueLine from '../../components/records/OverdueLine';
import { flagsOf } from '../../rules/items/flags';
import { titleOf } from '../../rules/words/fieldWords';
import { useFormats } from '../../state/core/locale';
import { useGo } from '../../state/core/navigation';

const FOLDED = 3;

/** What heads a case: its overdue deadlines, and what its devices disagree on. A critical deadline never folds. */
const AtRisk = ({ overdue, disputed }) => {
  const go = useGo();
  const formats = useFormats();
  const [unfolded, setUnfolded] = useState(false);
  if (!overdue.length && !disputed.length) return null;
  const shown = overdue.filter(({ critical }, index) => unfolded || critical || index < FOLDED);
  const folded = overdue.length - shown.length;
  const [first] = disputed;
  return (
    <Lines tone="danger" role="group" aria-label={t`Overdue or in conflict`}>
      {first && (
        <Line
          tone="danger"
          word={t`Conflict`}
          title={disputed.map(titleOf).join(', ')}
          detail={flagsOf({ item: first }, formats)[0]?.label}
          onPress={() => go.open('NeedsReview')}
        />
      )}
      {shown.map((item) => (
        <OverdueLine key={item.id} item={item} />
      ))}
      {folded > 0 && (
        <Button
          compact
          kind="danger"
          icon="chevron-down"
          label={plural(folded, { one: '# more overdue', other: '# more overdue' })}
          onPress={() => setUnfolded(true)}
        />
      )}
    </Lines>
  );
};

export default AtRisk;
