import Button from '../../components/controls/Button';
import Section from '../../components/layout/Section';
import { useLimit } from '../../state/core/records';

/** A section that shows the first few of many, under its children, and nothing when there are none. */
const PagedSection = ({ label, items = [], renderItem, children }) => {
  const [limit, showMore] = useLimit(10, 50);
  if (!items.length) return null;
  return (
    <Section label={label} count={items.length}>
      {children}
      {items.slice(0, limit).map(renderItem)}
      {items.length > limit && <Button kind="plain" label="Show more" name={`Show more: ${label}`} onPress={showMore} />}
    </Section>
  );
};

export default PagedSection;
