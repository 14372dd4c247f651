export type TakeTurn = <Result>(job: () => Promise<Result>) => Promise<Result>;

/** Runs asynchronous jobs one after another, in the order given. A failure stops only its own job. */
export function createTurnTaker(): TakeTurn {
  let lastTurn: Promise<unknown> = Promise.resolve();
  return (job) => {
    const turn = lastTurn.then(job, job);
    lastTurn = turn;
    return turn;
  };
}
