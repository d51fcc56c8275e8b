/** Offers the condition or month filter that the search text names. */

import { StyleSheet, View } from 'react-native';

import { CONDITION_STYLES, type FilterOffer } from '../../models';
import { conditionThemes, gap, maxFontScales, palette } from '../../theme';
import { formatCount, formatNumber, MONTH_NAMES } from '../../utils';
import { Chip } from '../common';

const MONTH_THEME = { icon: 'calendar-clear-outline', textColor: palette.accentText } as const;

interface FilterOfferChipProps {
    offer: FilterOffer;
    reportCount: number;
    onPress: () => void;
}

export default function FilterOfferChip({ offer, reportCount, onPress }: FilterOfferChipProps) {
    const isCondition = 'condition' in offer;
    const { icon, textColor } = isCondition ? conditionThemes[offer.condition] : MONTH_THEME;
    const label = isCondition
        ? `Show ${formatCount(reportCount, `${CONDITION_STYLES[offer.condition].label} report`)}`
        : `Show ${formatNumber(reportCount)} from ${MONTH_NAMES[offer.monthIndex]}`;
    return (
        <View style={styles.container}>
            <Chip
                label={label}
                isSelected={false}
                leadingIcon={{ name: icon, color: textColor }}
                maxFontScale={maxFontScales.header}
                onPress={onPress}
                style={styles.chip}
                testID="filter-offer"
            />
        </View>
    );
}

const styles = StyleSheet.create({
    container: { flexDirection: 'row', paddingHorizontal: gap.md, paddingBottom: gap.sm },
    chip: { maxWidth: '100%' },
});
