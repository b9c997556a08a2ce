import {render, screen} from '@testing-library/react-native';
import LiveRegion from '../../components/LiveRegion.js';

test('renders a polite live region that is exempt from view flattening', () => {
  render(<LiveRegion testID="region" />);

  expect(screen.getByTestId('region').props).toMatchObject({
    'aria-live': 'polite',
    collapsable: false,
  });
});
