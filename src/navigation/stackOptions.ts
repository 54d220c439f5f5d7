/** Each Page draws its own header. Without `header`, the web would load the stock one anyway. */
export const STACK_OPTIONS = { headerShown: false, header: () => null } as const;
