/** Only a browser can ask before the app is closed or reloaded. */
export const useUnloadQuestion: (shouldAsk: boolean) => void = () => undefined;
