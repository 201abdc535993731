export { checkTie, faultOf } from '../deadlines/ties';
