import { describeEntity } from '../../rules/entities';
import { titleOfEdit, titleOfNew } from '../../rules/words/recordWords';
import { saveRecord, useShownRecord } from '../../state/core/records';
import { useResumedForm } from '../../state/ui/unsavedForms';
import Loaded from '../records/Loaded';
import FormScreen from './FormScreen';

/**
 * The form that edits the record `id`, or without one adds a record that starts from `initial`. `onSave(values, shown)` takes the
 * place of a plain save. `children` may be a function of the record shown.
 */
const RecordForm = ({ entity, id, parentId, initial, onSave, children, ...props }) => {
  const stored = useShownRecord(id);
  // Text that is taken up again was typed over the record as it was then, and may replace no more than that.
  const loaded = useResumedForm()?.shown ?? stored;
  const { schema } = describeEntity(entity);
  const render = (shown) => (
    <FormScreen
      title={shown ? titleOfEdit(entity) : titleOfNew(entity)}
      schema={schema}
      shown={shown}
      initial={shown ?? initial}
      onSave={(values) => (onSave ? onSave(values, shown) : saveRecord({ entity, shown, parentId }, values))}
      {...props}>
      {typeof children === 'function' ? children(shown) : children}
    </FormScreen>
  );
  return id ? <Loaded record={loaded}>{render}</Loaded> : render();
};

export default RecordForm;
