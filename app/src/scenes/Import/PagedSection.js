import { t } from '@lingui/core/macro';
import Button from '../../components/controls/Button';
import Section from '../../components/layout/Section';
import { useLimit } from '../../state/core/records';

/** A section that shows the first few of many, under its children, and nothing when there are none. */
const PagedSection = ({ label, items = [], renderItem, renderPage, children }) => {
  const [limit, showMore] = useLimit(10, 50);
  if (!items.length) return null;
  const page = items.slice(0, limit);
  return (
    <Section label={label} count={items.length}>
      {children}
      {renderPage ? renderPage(page) : page.map(renderItem)}
      {items.length > limit && <Button kind="plain" label={t`Show more`} name={t`Show more: ${label}`} onPress={showMore} />}
    </Section>
  );
};

export default PagedSection;
