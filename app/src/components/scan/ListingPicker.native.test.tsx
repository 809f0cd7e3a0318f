import '../../../../test/native/modules';
import Ionicons from '@expo/vector-icons/Ionicons';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import '../../i18n';
import { Text } from '../ui';
import { ListingPicker } from './ListingPicker';

jest.mock('../../hooks/useLocalQuery', () => ({ useLocalQuery: jest.fn() }));

beforeAll(() => Ionicons.loadFont());
beforeEach(() => jest.useFakeTimers());

test('a keystroke does not re-render the rows of the previous result', () => {
  const rows = [{ commonName: 'Hornbeam' }];
  useLocalQuery.mockReturnValue({ data: { view: 'all', offset: 0, rows, total: 1 } });
  const renderRow = jest.fn(({ commonName }) => <Text>{commonName}</Text>);
  render(<ListingPicker title="Attach code" filter={{}} sort="name" renderRow={renderRow} />);
  expect(renderRow).toHaveBeenCalledTimes(1);

  fireEvent.changeText(screen.getByLabelText('Search by name'), 'h');

  expect(renderRow).toHaveBeenCalledTimes(1);
});
