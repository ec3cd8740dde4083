import { act } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { Point } from '../../src/domain/geometry';

/** Drags the fake map by `offset` points; one point is 0.00001°. */
export async function dragMap(offset: Point) {
  const drag = { translationX: offset.x, translationY: offset.y };
  await act(async () =>
    fireGestureHandler(getByGestureTestId('map-pan'), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { state: State.END, ...drag },
    ]),
  );
}
