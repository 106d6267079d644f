/** Tuesday 9 February 2027, 10:42 in the demo kitchen, whose zone equals UTC on that date. */
export const DEMO_TIME = Date.parse('2027-02-09T10:42:00Z');
