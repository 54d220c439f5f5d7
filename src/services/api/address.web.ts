/** The server hosts the web app. Only Expo's dev server stands on another port than the API. */
export const apiAddress = () => (__DEV__ ? `http://${location.hostname}:8787` : '');
