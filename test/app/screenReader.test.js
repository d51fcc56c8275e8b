import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';

import {
    deleteByScreenReader,
    fillNewReport,
    openTab,
    pressButton,
    renderApp,
    renderJournal,
} from '../support/renderApp';
import { buildReport, buildReports } from '../support/reports';

function getAnnouncements() {
    const announceMessage = Platform.select({
        ios: AccessibilityInfo.announceForAccessibilityWithOptions,
        android: AccessibilityInfo.announceForAccessibility,
    });
    return announceMessage.mock.calls.map(([message]) => message);
}

test('the cairn is one sentence', async () => {
    const reports = [...buildReports(85, { date: '2026-01-01' }), ...buildReports(2)];
    await renderJournal(reports);
    expect(screen.getByRole('img', { name: '87 reports, 2 today' })).toBeOnTheScreen();
});

test('a card has a Delete action', async () => {
    await renderJournal([buildReport()]);
    await openTab('reports');
    await deleteByScreenReader(0);
    expect(screen.getByText('Your logbook is empty')).toBeOnTheScreen();
    expect(getAnnouncements()).toEqual(['Report deleted: Pine Ridge · Today']);
});

test('a save is announced', async () => {
    await renderApp();
    await fillNewReport();
    await pressButton('Save');
    expect(getAnnouncements()).toEqual(['Report saved']);
});

test('starting over announces no error of the discarded form', async () => {
    await renderApp();
    await fillNewReport();
    await pressButton('Start over');
    expect(getAnnouncements()).toEqual([]);
});

test('a field error is announced', async () => {
    await renderApp();
    await openTab('add');
    fireEvent(screen.getByLabelText('Trail name'), 'blur');
    expect(getAnnouncements()).toEqual(['Trail name: Enter a trail name']);
});

test('a disabled Save says what is missing', async () => {
    await renderApp();
    await openTab('add');
    expect(screen.getByHintText('Enter a trail name')).toHaveAccessibleName('Save');
});

test('groups and escape handlers are on views that Fabric does not flatten', async () => {
    await renderApp();
    await fillNewReport({ note: 'Bridge out' });
    await pressButton('Start over');
    const views = screen.root.findAll(
        ({ type, props }) =>
            type === 'View' &&
            (['radiogroup', 'tablist'].includes(props.role) || props.onAccessibilityEscape),
    );
    expect(views.map((view) => view.props.collapsable)).toEqual([false, false, false]);
});

test('text with a capped size has no line height, which Android would not cap', async () => {
    await renderApp();
    const { maxFontSizeMultiplier, style } = screen.getByText('Dashboard').props;
    expect([maxFontSizeMultiplier, StyleSheet.flatten(style).lineHeight]).toEqual([
        1.15,
        undefined,
    ]);
});
