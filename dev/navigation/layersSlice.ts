import {createSlice, nanoid, type PayloadAction} from '@reduxjs/toolkit';
import type {Tab} from '../../src/navigation/Navigator';
import type {Route} from '../../src/navigation/routes';

export type Entry = {id: string; route: Route};

/** The root or one modal. It has one stack per tab, or a single stack when `tabs` is empty. */
export type Layer = {stacks: Entry[][]; tabs: Tab[]; selectedIndex: number};

export function createEntry(route: Route): Entry {
    return {id: nanoid(), route};
}

export function createStackLayer(route: Route): Layer {
    return {stacks: [[createEntry(route)]], tabs: [], selectedIndex: 0};
}

export function getVisibleStack(layers: Layer[]): Entry[] {
    const {stacks, selectedIndex} = layers[layers.length - 1];
    return stacks[selectedIndex];
}

export function getVisibleEntry(layers: Layer[]): Entry {
    const stack = getVisibleStack(layers);
    return stack[stack.length - 1];
}

export const layersSlice = createSlice({
    name: 'layers',
    initialState: [createStackLayer({name: 'Home'})],
    reducers: {
        pushEntry(layers, {payload}: PayloadAction<Entry>) {
            getVisibleStack(layers).push(payload);
        },
        popEntry(layers) {
            getVisibleStack(layers).pop();
        },
        replaceStack(layers, {payload}: PayloadAction<Entry>) {
            getVisibleStack(layers).splice(0, Infinity, payload);
        },
        pushLayer(layers, {payload}: PayloadAction<Layer>) {
            layers.push(payload);
        },
        popLayer(layers) {
            layers.pop();
        },
        selectTab(layers, {payload}: PayloadAction<number>) {
            layers[layers.length - 1].selectedIndex = payload;
        },
        /** Closes every modal and replaces the entries above Home with the payload. */
        resetAboveHome(layers, {payload}: PayloadAction<Entry[]>) {
            layers.splice(1);
            getVisibleStack(layers).splice(1, Infinity, ...payload);
        },
    },
});
