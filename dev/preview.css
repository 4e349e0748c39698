body {
    margin: 0;
    overflow: hidden;
    background: #e9e2d6;
    color: #3b2a24;
    font: 15px system-ui;
}

#root {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 32px;
    height: 100dvh;
}

.phone {
    position: relative;
    width: 100%;
    height: 100%;
    overflow: clip;
    background: #fff8ec;
    user-select: none;
    touch-action: manipulation;
}

.layer,
.screen {
    position: absolute;
    inset: 0;
    display: flex;
    flex-direction: column;
    contain: strict;
}

.layer[inert],
.screen[inert] {
    visibility: hidden;
    content-visibility: hidden;
}

.stacks {
    position: relative;
    flex: 1;
}

/* The app ignores presses during a transition, so a screen takes no pointer events until the transition is over. */
.screen:not([inert]) {
    animation: enter var(--transition-duration) ease-out;
}

@keyframes enter {
    from {
        opacity: 0.3;
        interactivity: inert;
    }
    to {
        interactivity: inert;
    }
}

.tab-bar {
    display: flex;
    padding-bottom: env(safe-area-inset-bottom);
    background: white;
}

.tab-bar button {
    flex: 1;
    height: 56px;
    border: 0;
    background: none;
    color: #725e52;
    font-size: 13px;
}

.tab-icon {
    display: block;
    width: 26px;
    height: 26px;
    margin: auto;
    background: currentColor;
    mask-size: contain;
}

.controls {
    position: fixed;
    top: 0;
    left: 50%;
    translate: -50%;
    padding: 0 12px;
    border-radius: 0 0 8px 8px;
    background: #ffffffcc;
}

.controls summary {
    font-size: 10px;
    cursor: pointer;
}

.controls button,
.controls label {
    display: block;
    width: 100%;
    margin: 12px 0;
    font: inherit;
}

.transcript {
    position: fixed;
    top: 16px;
    left: 50%;
    translate: -50%;
}

.transcript input {
    width: min(250px, 100vw - 160px);
    padding: 8px;
    font: inherit;
}

/* A desktop window shows the app in a phone frame. */
@media (min-width: 1200px) {
    .phone {
        width: 390px;
        height: min(844px, 100dvh - 24px);
        border: 8px solid #3b2a24;
        border-radius: 40px;
    }

    .phone[data-orientation='landscape'] {
        width: 844px;
        height: 390px;
    }

    .controls {
        top: 24px;
        left: 24px;
        translate: none;
        padding: 12px;
        border-radius: 12px;
    }

    .controls summary {
        font-size: inherit;
    }
}
