/** Why a cell can't be used, worded to follow its value: `“25:00” isn't a time`. */
export class Unreadable {
  constructor(readonly complaint: string) {}
}

const NOTHING = /^(?:[-–—]*|n\/?a|none|null|nan|any ?(?:time)?|all day)$/i;

/** Whether a cell is empty, or says that it is. */
export const saysNothing = (text: string) => NOTHING.test(text);
