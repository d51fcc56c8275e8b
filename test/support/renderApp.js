/** Renders the whole app on a storage double, and drives it. */

import { act, fireEvent, render, screen } from '@testing-library/react-native';

import App from '../../App';
import { createTestDevice, flushPromises } from './journal';

export async function renderApp(storage) {
    render(<App device={createTestDevice(storage)} />);
    await act(flushPromises);
}

export async function pressElement(element) {
    fireEvent.press(element, { nativeEvent: {} });
    await act(flushPromises);
}

export function pressButton(name) {
    return pressElement(screen.getByRole('button', { name }));
}

export async function fillNewReport() {
    await pressElement(screen.getByTestId('quick-add'));
    fireEvent.changeText(screen.getByLabelText('Trail name'), 'Pine Ridge');
    await pressElement(screen.getByRole('radio', { name: 'Muddy' }));
}
