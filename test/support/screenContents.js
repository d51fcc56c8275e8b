/** Reads what the rendered app shows. */

import { screen } from '@testing-library/react-native';

export const STORAGE_FAILURE_MESSAGE = "Couldn't save — storage unavailable";

const CONDITION_LABEL = /^(Clear|Muddy|Icy|Overgrown|Snowy)$/;

function findAncestorProp(element, propName) {
    return (
        element.props[propName] ?? (element.parent && findAncestorProp(element.parent, propName))
    );
}

/** From top to bottom. A list recycles its rows, so that differs from their order in the tree. */
export function getRows(testId) {
    return screen
        .queryAllByTestId(testId)
        .sort(
            (first, second) => findAncestorProp(first, 'index') - findAncestorProp(second, 'index'),
        );
}

export function getCardReports() {
    return getRows('report-card').map((card) => findAncestorProp(card, 'report'));
}

export function getCardNames() {
    return getCardReports().map((report) => report.trailName);
}

export function getFormValues(queryOptions) {
    const checkedChip = screen
        .getAllByLabelText(CONDITION_LABEL, queryOptions)
        .find((chip) => chip.props.accessibilityState.checked);
    return {
        trailName: screen.getByLabelText('Trail name', queryOptions).props.value,
        date: screen.getByTestId('date-picker', queryOptions).props.value,
        condition: checkedChip?.props.accessibilityLabel ?? null,
        note: screen.getByLabelText('Note', queryOptions).props.value,
    };
}

export function expectText(text) {
    expect(screen.getByText(text)).toBeOnTheScreen();
}

export function expectNoText(text) {
    expect(screen.queryByText(text)).not.toBeOnTheScreen();
}

export function expectCounts(total, todayCount) {
    expect(screen.getByTestId('cairn-total')).toHaveTextContent(String(total));
    expect(screen.getByTestId('cairn-today')).toHaveTextContent(`${todayCount} today`);
}
