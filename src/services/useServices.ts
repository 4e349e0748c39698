import {createContext, useContext} from 'react';
import type {Narrator} from './Narrator';
import type {Services} from './Services';

export type AppServices = Services & {narrator: Narrator};

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
    const services = useContext(ServicesContext);
    if (!services) {
        throw new Error('useServices was called outside ServicesContext');
    }
    return services;
}
