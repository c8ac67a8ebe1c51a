export interface Push {
  registerDevice: () => Promise<null>;
}
