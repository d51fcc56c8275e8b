/**
 * Absorbs the second tap of a double tap, which would otherwise press whatever the first one
 * revealed. It briefly covers the tapped point only, so other controls stay responsive.
 */

import { createContext, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Point } from '../../utils';

const DOUBLE_TAP_TIMEOUT_MS = 300;
const GUARD_RADIUS = 20;

export const GuardTapPointContext = createContext<(point: Point) => void>(() => undefined);

interface DoubleTapGuardProps {
    children: ReactNode;
}

/** Its parent must fill the window. */
export default function DoubleTapGuard({ children }: DoubleTapGuardProps) {
    const [tapPoint, setTapPoint] = useState<Point | null>(null);

    useEffect(() => {
        if (!tapPoint) return;
        const timer = setTimeout(() => setTapPoint(null), DOUBLE_TAP_TIMEOUT_MS);
        return () => clearTimeout(timer);
    }, [tapPoint]);

    return (
        <GuardTapPointContext value={setTapPoint}>
            {children}
            {tapPoint && (
                <View
                    collapsable={false}
                    style={[styles.guard, { left: tapPoint.x, top: tapPoint.y }]}
                />
            )}
        </GuardTapPointContext>
    );
}

const styles = StyleSheet.create({
    guard: {
        position: 'absolute',
        width: 2 * GUARD_RADIUS,
        height: 2 * GUARD_RADIUS,
        margin: -GUARD_RADIUS,
        userSelect: 'none',
    },
});
