/** The trail names, seasons and notes that sample journals are made of. */

import type { Condition } from '../src/models';

export const TRAIL_NAMES = [
    'Pine Ridge',
    'Lake 22',
    'Col de l’Écho',
    'Ridge Loop',
    'Heather Meadows',
    'Alder Creek',
    'Wolf Hollow',
    'Devil’s Staircase',
    'Granite Pass',
    'Bjørndalen',
    'Cedar Falls',
    'Marmot Basin',
];

/** Likely conditions from January to December, in the northern hemisphere. */
export const CONDITIONS_BY_MONTH: Condition[][] = [
    ['snowy', 'icy', 'muddy'],
    ['snowy', 'snowy', 'icy'],
    ['icy', 'muddy', 'snowy'],
    ['muddy', 'muddy', 'clear'],
    ['clear', 'clear', 'muddy'],
    ['clear', 'overgrown'],
    ['overgrown', 'overgrown', 'clear'],
    ['overgrown', 'clear'],
    ['clear'],
    ['clear', 'muddy'],
    ['muddy', 'muddy', 'icy'],
    ['icy', 'snowy'],
];

export const NOTES_BY_CONDITION: Record<Condition, string[]> = {
    clear: [
        'Dry all the way to the top.',
        'New footbridge at the lower crossing.',
        'Loose gravel on the last switchbacks, otherwise easy going.',
    ],
    muddy: [
        'Fallen branch just past the second crossing',
        'Ankle deep through the meadow. Gaiters help.',
        'The bank has slipped near the old mill, so stay on the uphill side.',
    ],
    icy: [
        'Boardwalk glazed. Bring spikes.',
        'North side frozen hard from the saddle down. Turned back at the ledges.',
        'Black ice on the steps by the falls.',
    ],
    overgrown: [
        'Nettles at shoulder height after the gate.',
        'The junction sign is hidden in the bracken. Keep left.',
        'Long trousers, and check for ticks.',
    ],
    snowy: [
        'Knee deep above the tarn and the markers are buried, so keep the stream on your left.',
        'Packed snow to the hut, snowshoes beyond it.',
        'Cornice on the summit ridge.',
    ],
};
