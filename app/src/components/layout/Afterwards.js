import { useDeferredValue } from 'react';

/** What is mostly out of view when its screen opens, and so is drawn once the rest is on show. */
const Afterwards = ({ children }) => useDeferredValue(true, false) && children;

export default Afterwards;
