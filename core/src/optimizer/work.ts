/** A job that yields wherever it may be paused, at least every millisecond or so on a phone. */
export type Work<Result = void> = Generator<void, Result, void>;
