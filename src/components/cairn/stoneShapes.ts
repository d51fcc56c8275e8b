/** The cairn's stones from the base up, in a square view box. */

export const CAIRN_VIEW_BOX_SIZE = 200;

/** `contactShadow` is the elliptical shadow of the stone above. */
export const STONE_SHAPES = [
    {
        material: 'granite',
        outline:
            'M13 170C12 154 36 144 70 141C104 138 146 138 168 147C185 154 191 166 186 176C180 187 146 190 102 190C56 190 14 189 13 170Z',
        veins: 'M140 190C146 180 143 174 152 167S166 160 170 148M152 167L163 172',
        contactShadow: { cx: 107, cy: 142, rx: 66, ry: 17 },
    },
    {
        material: 'sandstone',
        outline:
            'M37 125C37 113 55 107 82 105C110 103 145 104 160 114C172 122 170 135 157 141C141 148 110 148 82 146C56 144 37 139 37 125Z',
        veins: 'M38 122C70 131 128 133 168 124M44 134C78 140 122 141 164 134',
        contactShadow: { cx: 100, cy: 106, rx: 54, ry: 15 },
    },
    {
        material: 'slate',
        outline:
            'M45 97C44 86 62 77 88 73C112 69 138 72 146 84C152 95 143 105 123 108C101 112 73 112 58 109C50 107 45 103 45 97Z',
        veins: 'M112 71C108 84 116 96 108 110M118 72C115 84 121 95 116 109',
        contactShadow: { cx: 106, cy: 73, rx: 38, ry: 13 },
    },
    {
        material: 'limestone',
        outline:
            'M67 61C67 51 80 44 98 45C118 46 137 52 138 64C139 74 124 78 104 78C84 77 67 72 67 61Z',
        veins: 'M72 69C88 67 104 71 122 76',
        contactShadow: { cx: 104, cy: 47, rx: 22, ry: 10 },
    },
    {
        material: 'amethyst',
        outline:
            'M81 40C81 31 88 20 97 18C107 16 119 27 122 38C124 47 114 50 102 50C90 50 81 47 81 40Z',
        veins: 'M97 18L101 33L122 39M101 33L89 49',
        contactShadow: null,
    },
] as const;

export type StoneShape = (typeof STONE_SHAPES)[number];
