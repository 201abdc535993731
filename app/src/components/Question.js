import { useAtom } from 'jotai';
import { questionAtom } from '../state/ui/feedback';
import Button from './controls/Button';
import Popup from './layout/Popup';
import Text from './Text';

/** Shows what `useAsk` asks. */
const Question = () => {
  const [question, setQuestion] = useAtom(questionAtom);
  if (!question) return null;
  const answer = (value) => {
    setQuestion(null);
    question.answer(value);
  };
  return (
    <Popup title={question.title} closeLabel={question.closeLabel} onClose={() => answer(undefined)}>
      {Boolean(question.message) && <Text tone="muted">{question.message}</Text>}
      {question.choices.map(({ value, ...button }) => (
        <Button key={button.label} {...button} onPress={() => answer(value)} />
      ))}
    </Popup>
  );
};

export default Question;
