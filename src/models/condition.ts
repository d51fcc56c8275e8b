/** The five trail conditions and how each is drawn. */

export const CONDITIONS = ['clear', 'muddy', 'icy', 'overgrown', 'snowy'] as const;

export type Condition = (typeof CONDITIONS)[number];

export function isCondition(value: unknown): value is Condition {
    return (CONDITIONS as readonly unknown[]).includes(value);
}

export type Texture = 'none' | 'dots' | 'hatch' | 'wave' | 'flakes';

interface ConditionStyle {
    label: string;
    color: string;
    texture: Texture;
}

export const CONDITION_STYLES: Record<Condition, ConditionStyle> = {
    clear: { label: 'Clear', color: '#4CAF50', texture: 'none' },
    muddy: { label: 'Muddy', color: '#8D6E63', texture: 'dots' },
    icy: { label: 'Icy', color: '#4FC3F7', texture: 'hatch' },
    overgrown: { label: 'Overgrown', color: '#2E7D32', texture: 'wave' },
    snowy: { label: 'Snowy', color: '#B0BEC5', texture: 'flakes' },
};
