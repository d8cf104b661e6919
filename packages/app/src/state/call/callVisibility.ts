import { observable } from "@legendapp/state";

/** True while a call goes on behind a screen that one of its cards has opened. */
export const isCallHidden$ = observable(false);
