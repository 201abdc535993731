import NeedsAttention from './NeedsAttention';
import PutOff from './PutOff';

export default { NeedsAttention, PutOff };
