import { t } from '@lingui/core/macro';
import { ScrollView, StyleSheet } from 'react-native';
import { useLooks } from '../../components/calendar/looks';
import Line, { Lines } from '../../components/layout/Line';
import DoneBox from '../../components/records/DoneBox';
import { useGo } from '../../state/core/navigation';
import { useTodos } from '../../state/todos';
import DueSoon from '../Deadlines/DueSoon';
import OverdueDeadlines from '../Deadlines/OverdueDeadlines';
import { SCROLLS_ONLY_DOWN } from './Swipe';

const ROOM = { overdue: 6, soon: 8, todos: 6 };

const Todos = () => {
  const go = useGo();
  const listings = useTodos({ limit: ROOM.todos });
  if (!listings?.length) return null;
  return (
    <Lines role="group" aria-label={t`To-dos`}>
      {listings.map(({ item, legalCase }) => (
        <Line
          key={item.id}
          word={t`To-do`}
          ink="accent"
          title={item.description}
          detail={legalCase?.title}
          trailing={<DoneBox item={item} />}
          onPress={() => go.open('TodoForm', { id: item.id })}
        />
      ))}
    </Lines>
  );
};

/** The right-hand page of a tablet's Day view. `except` is what the left one lists. */
const DuePage = ({ except, children }) => (
  <ScrollView
    role="region"
    aria-label={t`What is due`}
    tabIndex={0}
    style={[SCROLLS_ONLY_DOWN, styles.page, useLooks().border.line]}
    contentContainerStyle={styles.content}>
    <OverdueDeadlines except={except} room={ROOM.overdue} />
    {children}
    <DueSoon room={ROOM.soon} />
    <Todos />
  </ScrollView>
);

const styles = StyleSheet.create({
  page: { flex: 1, borderLeftWidth: 1 },
  content: { gap: 8, padding: 16, paddingTop: 18 },
});

export default DuePage;
