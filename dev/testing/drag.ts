import { DeviceEventEmitter, View } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceApp } from './render-app';

export const PANE = { x: 0, y: 130, width: 900, height: 500 };
export const TARGET_HEIGHT = 100;

type MeasuredView = View & { props: { testID?: string } };

/** Jest has no layout engine, so this stacks the drop targets in `targetIds` order inside `PANE`. */
export function layOutDropTargets(targetIds: readonly string[]): void {
  jest.spyOn(View.prototype, 'measure').mockImplementation((onMeasured) => {
    onMeasured(0, 0, PANE.width, PANE.height, PANE.x, PANE.y);
  });
  jest.spyOn(View.prototype, 'measureLayout').mockImplementation(function (
    this: MeasuredView,
    _ancestor,
    onMeasured,
  ) {
    const index = targetIds.findIndex((id) => this.props.testID === `drop-target-${id}`);
    if (index >= 0) onMeasured(0, index * TARGET_HEIGHT, PANE.width, TARGET_HEIGHT - 10);
  });
}

export interface Drag {
  /** Moves the finger to `offset` points below the pane's top edge. */
  moveTo: (offset: number) => Promise<void>;
  release: () => Promise<void>;
  /** Ends the gesture as the system does for an incoming call. */
  cancel: () => Promise<void>;
}

/** Sends the events of a native pan one at a time, which `fireGestureHandler` cannot. */
export async function startDrag(label: string): Promise<Drag> {
  const { handlerTag } = getByGestureTestId(`drag-${label}`);
  let position = { absoluteX: PANE.width + 100, absoluteY: PANE.y };

  function changeState(oldState: State, state: State): Promise<void> {
    const event = { handlerTag, oldState, state, ...position };
    return advanceApp(0, () => DeviceEventEmitter.emit('onGestureHandlerStateChange', event));
  }

  await changeState(State.UNDETERMINED, State.BEGAN);
  await changeState(State.BEGAN, State.ACTIVE);
  return {
    moveTo(offset) {
      position = { absoluteX: PANE.width / 2, absoluteY: PANE.y + offset };
      const event = { handlerTag, state: State.ACTIVE, ...position };
      return advanceApp(0, () => DeviceEventEmitter.emit('onGestureHandlerEvent', event));
    },
    release: () => changeState(State.ACTIVE, State.END),
    cancel: () => changeState(State.ACTIVE, State.CANCELLED),
  };
}
