/**
 * From iOS 26, a swipe to the right anywhere on a screen goes back by default. It would leave an
 * incident during a task drag, a map pan or a measurement, so only the screen's edge goes back.
 */
export const STACK_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };
