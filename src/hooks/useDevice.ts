/** Access to the device that the entry point passed to `App`. */

import { createContext, use } from 'react';

import type { Device } from '../services';

export const DeviceContext = createContext<Device | null>(null);

export function useDevice(): Device {
    const device = use(DeviceContext);
    if (!device) throw new Error('DeviceContext has no provider');
    return device;
}
