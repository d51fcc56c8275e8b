/** The Dashboard's scene: the cairn, the total, today's count and the next milestone. */

import { StyleSheet, View } from 'react-native';

import { useScreenSize } from '../../hooks';
import { countReportsToNextStone, getStoneCount } from '../../models';
import { gap, palette, radius, sceneColors } from '../../theme';
import { formatCount, formatNumber, pluralizeNoun } from '../../utils';
import { Typography } from '../common';
import Cairn from './Cairn';
import CairnTotal from './CairnTotal';
import Landscape from './Landscape';

const SCENE_PADDING = 20;
// Fractions of the scene's width.
const CAIRN_SIZE_RATIO = 0.48;
const SCENE_HEIGHT_RATIO = 0.6;

interface CairnCounterProps {
    total: number;
    todayCount: number;
}

export default function CairnCounter({ total, todayCount }: CairnCounterProps) {
    const sceneWidth = useScreenSize().contentWidth;
    const cairnSize = sceneWidth * CAIRN_SIZE_RATIO;
    const textWidth = sceneWidth - cairnSize - SCENE_PADDING;
    // The cairn is narrow at the height of the total.
    const totalWidth = textWidth + cairnSize / 4;

    const lighting = total === 0 ? 'dawn' : 'dusk';
    const remainingCount = countReportsToNextStone(total);
    const todayText = `${formatNumber(todayCount)} today`;

    return (
        <View
            accessible
            role="img"
            aria-label={`${formatCount(total, 'report')}, ${todayText}`}
            style={[styles.scene, { minHeight: sceneWidth * SCENE_HEIGHT_RATIO }]}
        >
            <Landscape lighting={lighting} />
            <View style={styles.cairn}>
                <Cairn stoneCount={getStoneCount(total)} size={cairnSize} />
            </View>
            <View style={styles.counts}>
                <CairnTotal total={total} maxWidth={totalWidth} />
                <Typography variant="body" color={palette.accentTextBright} style={styles.unit}>
                    {pluralizeNoun('report', total)}
                </Typography>
                <View style={[styles.todayBadge, { backgroundColor: sceneColors[lighting].badge }]}>
                    <Typography variant="label" testID="cairn-today">
                        {todayText}
                    </Typography>
                </View>
                {remainingCount !== null && (
                    <Typography
                        variant="caption"
                        color={palette.accentTextBright}
                        style={[styles.milestone, { maxWidth: textWidth }]}
                    >
                        {remainingCount} more to the next stone
                    </Typography>
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    scene: { borderRadius: radius.scene, overflow: 'hidden' },
    cairn: {
        position: 'absolute',
        left: gap.xs,
        right: gap.xs,
        bottom: gap.sm,
        alignItems: 'flex-end',
    },
    counts: {
        alignItems: 'flex-start',
        flexGrow: 1,
        paddingHorizontal: SCENE_PADDING,
        paddingVertical: 12,
    },
    unit: { marginTop: -gap.sm },
    todayBadge: {
        marginVertical: gap.sm,
        paddingHorizontal: 12,
        paddingVertical: gap.xs,
        borderRadius: radius.pill,
    },
    milestone: { marginTop: 'auto' },
});
