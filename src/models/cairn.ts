/** How the cairn grows with the number of reports. */

/** The report count at which each stone appears, from the base up. */
const STONE_THRESHOLDS = [0, 1, 10, 50, 100];

export function getStoneCount(reportCount: number): number {
    return STONE_THRESHOLDS.filter((threshold) => reportCount >= threshold).length;
}

/** Returns null once the cairn has every stone. */
export function countReportsToNextStone(reportCount: number): number | null {
    const nextThreshold = STONE_THRESHOLDS.find((threshold) => threshold > reportCount);
    return nextThreshold === undefined ? null : nextThreshold - reportCount;
}
