import { Fragment } from 'react';
import { labelOfShowMore } from '../../rules/words/recordWords';
import { useChildren, useLimit } from '../../state/core/records';
import Button from '../controls/Button';
import Section from '../layout/Section';

/** The section of a record's children of one entity, a few at a time. `usePage` reads them in another order or form. */
const ChildSection = ({ label, parentId, entity, newestFirst = true, usePage = useChildren, add, renderRow, children }) => {
  const [limit, showMore] = useLimit(5, 25);
  const { items = [], count } = usePage({ parentId, entity, limit, newestFirst }) ?? {};
  return (
    <Section label={label} count={count} add={add}>
      {children}
      {items.map((item) => (
        <Fragment key={item.id}>{renderRow(item)}</Fragment>
      ))}
      {count > items.length && <Button kind="plain" label={labelOfShowMore(entity)} onPress={showMore} />}
    </Section>
  );
};

export default ChildSection;
