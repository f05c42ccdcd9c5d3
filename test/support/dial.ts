import { act, screen } from '@testing-library/react-native';
import Svg from 'react-native-svg';
import { advanceTime } from './renderApp';

/** Touches the dial at its top and drags clockwise to `angleDeg`. */
export async function dragDial(angleDeg: number) {
  const dial = screen.getByRole('slider', { name: 'Mount direction' });
  const radius = dial.findByType(Svg).props.width / 2;
  const createTouch = (touchDeg: number) => {
    const x = radius + 0.9 * radius * Math.sin((touchDeg * Math.PI) / 180);
    const y = radius - 0.9 * radius * Math.cos((touchDeg * Math.PI) / 180);
    return { nativeEvent: { locationX: x, locationY: y, pageX: x + 40, pageY: y + 150 } };
  };
  await act(async () => dial.props.onResponderGrant(createTouch(0)));
  await act(async () => dial.props.onResponderMove(createTouch(angleDeg)));
  await act(async () => dial.props.onResponderRelease(createTouch(angleDeg)));
  await advanceTime();
}
