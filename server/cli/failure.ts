/** Something that the operator can put right: shown as one plain line, with no stack. */
export class Failure extends Error {}
