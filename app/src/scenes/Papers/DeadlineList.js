import PaperScreen from './PaperScreen';

const DeadlineList = ({ route }) => <PaperScreen title="Deadline list" asked={{ kind: 'deadlines', status: route.params.status }} />;

export default DeadlineList;
