/** What a trail is like in each month, over all the years that it was logged. */

import { getMonthIndex, MONTH_NAMES } from '../utils';
import { CONDITION_STYLES, type Condition } from './condition';
import type { ReportList } from './reportList';

export interface MonthSummary {
    name: string;
    reportCount: number;
    /** Commonest first. Of equally common conditions, the one logged most recently is first. */
    conditions: { condition: Condition; count: number }[];
}

/** Returns January through December. */
export function summarizeMonths(reports: ReportList): MonthSummary[] {
    const months = MONTH_NAMES.map((name): MonthSummary => ({
        name,
        reportCount: 0,
        conditions: [],
    }));
    for (const { date, condition } of reports) {
        const month = months[getMonthIndex(date)];
        const entry = month.conditions.find((candidate) => candidate.condition === condition);
        if (entry) {
            entry.count += 1;
        } else {
            month.conditions.push({ condition, count: 1 });
        }
        month.reportCount += 1;
    }
    for (const { conditions } of months) {
        conditions.sort((first, second) => second.count - first.count);
    }
    return months;
}

export function describeMonth({ name, reportCount, conditions }: MonthSummary): string {
    if (reportCount === 0) return `No reports from ${name} yet`;
    const { condition, count } = conditions[0];
    if (count === reportCount) return `${CONDITION_STYLES[condition].label} in ${name}`;
    return count > reportCount / 2 ? `Mostly ${condition} in ${name}` : `Mixed in ${name}`;
}
