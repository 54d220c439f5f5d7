/** Its message tells the operator or the content editor what to put right. */
export class OperatorError extends Error {}
