import {screen} from '@testing-library/react-native';
import {Navigation} from 'react-native-navigation';

const setStackRoot = Navigation.setStackRoot.bind(Navigation);

function getStackId(layoutId: string) {
    const [view] = screen.UNSAFE_root.findAll(node => node.props.layoutNode?.nodeId === layoutId);
    return view.props.layoutNode.getStack().nodeId;
}

// A phone accepts the id of any screen in the stack. The library's mock re-renders only for the stack's own id.
Navigation.setStackRoot = (layoutId, layout) => setStackRoot(getStackId(layoutId), layout);
