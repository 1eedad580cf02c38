/** Removes the listener that was registered by the call that returned it. */
export type Unsubscribe = () => void;
