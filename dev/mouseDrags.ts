/** A mouse drag that ends on the element where it began is a click. A finger's drag is not. */

const MAX_CLICK_DISTANCE = 16;

export function ignoreClicksAfterDrags(): void {
    let start = { x: 0, y: 0 };
    addEventListener('pointerdown', ({ x, y }) => (start = { x, y }), { capture: true });
    addEventListener(
        'click',
        (event) => {
            const isFromPointer = event.detail > 0;
            const distance = Math.hypot(event.x - start.x, event.y - start.y);
            if (isFromPointer && distance > MAX_CLICK_DISTANCE) event.stopPropagation();
        },
        { capture: true },
    );
}
