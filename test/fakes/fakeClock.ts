/** A Saturday, in local time. */
const DEFAULT_DATE_TIME = '2027-01-09T12:00:00';

/** A clock that moves only when a test moves it. `dateTime` is ISO 8601, local unless it has an offset. */
export function createFakeClock(dateTime = DEFAULT_DATE_TIME) {
  let currentTime = new Date(dateTime).getTime();
  return {
    getCurrentTime: () => currentTime,
    setTime(nextDateTime: string) {
      currentTime = new Date(nextDateTime).getTime();
    },
    advanceTime(durationMs: number) {
      currentTime += durationMs;
    },
  };
}
