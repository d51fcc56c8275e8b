/** A FlashList with the app's settings. Change its `key` to start again from the top. */

import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { Keyboard, StyleSheet } from 'react-native';

import { gap, sizes } from '../../theme';

// The default on phones. The browser's is twice as large.
const DRAW_DISTANCE = 250;
// When enabled, it keeps a row that is added at the top out of view.
const VISIBLE_CONTENT_POSITION = { disabled: true };

export default function VirtualList<Item>(listProps: FlashListProps<Item>) {
    return (
        <FlashList
            {...listProps}
            maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
            drawDistance={DRAW_DISTANCE}
            keyboardShouldPersistTaps="handled"
            onScrollBeginDrag={Keyboard.dismiss}
            contentContainerStyle={styles.content}
        />
    );
}

const styles = StyleSheet.create({
    // Lets the last row scroll clear of a snackbar.
    content: { paddingBottom: sizes.buttonHeight + gap.sm },
});
