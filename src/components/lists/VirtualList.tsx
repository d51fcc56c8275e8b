/** A FlashList with the app's settings. Change its `key` to start again from the top. */

import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useRef } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { gap, sizes } from '../../theme';

// When enabled, it keeps a row that is added at the top out of view.
const VISIBLE_CONTENT_POSITION = { disabled: true };

export default function VirtualList<Item>(listProps: FlashListProps<Item>) {
    const listRef = useRef<FlashListRef<Item>>(null);
    useScrollToTop(listRef);
    return (
        <FlashList
            {...listProps}
            ref={listRef}
            maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
            keyboardShouldPersistTaps="handled"
            onScrollBeginDrag={Keyboard.dismiss}
            contentContainerStyle={styles.content}
        />
    );
}

const styles = StyleSheet.create({
    // Lets the last row scroll clear of a snackbar.
    content: { paddingBottom: sizes.buttonHeight + gap.md },
});
