import { t } from '@lingui/core/macro';
import { joinParts } from '../../rules/words/text';
import { useCaseList } from '../../state/cases';
import SearchPopup from '../controls/SearchPopup';

/** Chooses one of the active cases, other than those whose ids are in `except`. */
const CasePicker = ({ except = [], none = t`No other active case found.`, ...props }) => {
  const useOptions = (search) =>
    useCaseList('active', search)
      .results?.map(({ legalCase }) => legalCase)
      .filter(({ id, status }) => status === 'active' && !except.includes(id))
      .map((legalCase) => ({ key: legalCase.id, value: legalCase, title: legalCase.title, detail: joinParts(legalCase.number, legalCase.court) }));
  return <SearchPopup searchName={t`Search active cases`} useOptions={useOptions} none={none} {...props} />;
};

export default CasePicker;
