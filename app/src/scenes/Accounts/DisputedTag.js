import Tag from '../../components/Tag';

const DisputedTag = () => <Tag tone="warning" icon="alert" label="Holds a disputed amount" />;

export default DisputedTag;
