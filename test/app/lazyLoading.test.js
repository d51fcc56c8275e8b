import { act, render, screen } from '@testing-library/react-native';

import App from '../../App';
import { phoneDevice } from '../../src/device';
import { flushPromises } from '../support/journal';

function mockUnexpectedImport() {
    throw new Error('Launch evaluated a module that the Dashboard does not need');
}

jest.mock('@react-native-community/datetimepicker', () => mockUnexpectedImport());
jest.mock('@shopify/flash-list', () => mockUnexpectedImport());
jest.mock('react-native-gesture-handler', () => mockUnexpectedImport());
jest.mock('../../src/components/form', () => mockUnexpectedImport());
jest.mock('../../src/components/lists', () => mockUnexpectedImport());

test('the Dashboard opens without the other screens or their libraries', async () => {
    render(<App device={phoneDevice} />);
    await act(flushPromises);
    expect(screen.getByLabelText('0 reports, 0 today')).toBeOnTheScreen();
});
