export interface ScreenPrivacy {
  /** Keeps the screen out of the app switcher until the returned function is called. `key` names the caller. */
  protectScreen: (key: string) => () => void;
}
