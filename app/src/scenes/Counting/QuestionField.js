import { useWatch } from 'react-hook-form';
import ChoiceField from '../../components/form/ChoiceField';
import { wordQuestion } from '../../rules/deadlines/words/methods';

/** A question `about` a count's 'kind' or its rules' own 'answer', once it `isNeeded` or has been answered. */
const QuestionField = ({ about, method, prefix = '', isNeeded }) => {
  const said = useWatch({ name: `${prefix}${about}` });
  if (about === 'kind' ? method.id === 'plain' : !method.question) return null;
  const { text, options } = wordQuestion(about, method);
  return isNeeded || options.some(({ value }) => value === said) ? <ChoiceField name={`${prefix}${about}`} label={text} options={options} /> : null;
};

export default QuestionField;
