/** Something the person at the terminal can put right. Its message is printed with no stack. */
export class OperatorError extends Error {}
