/** "Microphone" includes the speech recognition permission on iOS. Both queries resolve to true when granted. */
export interface Permissions {
    /** Shows no dialog. */
    checkMicrophone(): Promise<boolean>;
    requestMicrophone(): Promise<boolean>;
    openSettings(): void;
}
