/** Each Page draws its own header. */
export const STACK_OPTIONS = { headerShown: false } as const;
