import {useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import type {Size} from '../styles/metrics';

/** Returns a view's size, null before its first layout, and the `onLayout` handler that measures it. */
export function useLayoutSize(): [Size | null, (event: LayoutChangeEvent) => void] {
    const [size, setSize] = useState<Size | null>(null);

    function handleLayout({nativeEvent: {layout}}: LayoutChangeEvent): void {
        if (layout.width !== size?.width || layout.height !== size.height) {
            setSize({width: layout.width, height: layout.height});
        }
    }

    return [size, handleLayout];
}
