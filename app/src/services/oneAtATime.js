/** Gives `inTurn(work)`, which starts each piece of work once the one before it has ended, well or badly. */
export const oneAtATime = () => {
  let last = Promise.resolve();
  return (work) => {
    const result = last.then(work);
    last = result.catch(() => {});
    return result;
  };
};
