import {act, screen} from '@testing-library/react-native';
import {setters} from 'remx';

const {linkChildren} = setters({
    linkChildren(stack) {
        for (const child of stack.children) {
            child.parentNode = stack;
        }
    },
});

/**
 * In the navigation mock a screen's `parentNode` is the plain stack, not its observable proxy, so `setStackRoot`
 * triggers no render. This points each mounted screen at the proxy.
 */
export function linkMockStacks() {
    const stackViews = screen.UNSAFE_root.findAll(node => node.props.layoutNode?.type === 'Stack', {deep: false});
    act(() => stackViews.forEach(view => linkChildren(view.props.layoutNode)));
}
