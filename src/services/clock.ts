/** The wall clock, which the user or the network may set forward or back at any time. */
export interface Clock {
  getCurrentDate(): Date;
}
