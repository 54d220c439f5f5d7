/** The groups of the parent's screens, each made with `defineMessages` in a file beside this. */
export const parentMessages = {};
