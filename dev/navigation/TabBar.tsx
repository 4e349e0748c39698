import type {ReactElement} from 'react';
import type {Tab} from '../../src/navigation/Navigator';

type Props = {tabs: Tab[]; selectedIndex: number; onSelect: (tabIndex: number) => void};

export function TabBar({tabs, selectedIndex, onSelect}: Props): ReactElement {
    return (
        <div className="tab-bar" role="tablist">
            {tabs.map(({title, fontFamily, icon, selectedColor}, tabIndex) => (
                <button
                    key={title}
                    role="tab"
                    aria-selected={tabIndex === selectedIndex}
                    style={{fontFamily, color: tabIndex === selectedIndex ? selectedColor : undefined}}
                    onClick={() => onSelect(tabIndex)}>
                    <span className="tab-icon" style={{maskImage: `url(${icon})`}} />
                    {title}
                </button>
            ))}
        </div>
    );
}
