/** Sets the time zone until the end of the test. Available in the `node` Jest project. */
declare function setTimeZone(timeZone: string): void;
