/** Gives a function that starts each job only when the one before it has ended, however it ended. */
export function oneAtATime(): <T>(job: () => Promise<T>) => Promise<T> {
  let latest: Promise<unknown> = Promise.resolve();
  return (job) => (latest = latest.then(job, job)) as ReturnType<typeof job>;
}
