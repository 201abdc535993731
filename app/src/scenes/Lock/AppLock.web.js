/** A browser has no lock. Settings says so. */
const AppLock = () => null;

export default AppLock;
