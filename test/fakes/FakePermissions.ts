import type {Permissions} from '../../src/services/Permissions';

export class FakePermissions implements Permissions {
    /** A request turns 'undetermined' into 'granted'. Set 'denied' to script a refusal. */
    microphoneStatus: 'undetermined' | 'granted' | 'denied' = 'undetermined';
    requestCount = 0;
    openSettingsCount = 0;

    async checkMicrophone() {
        return this.microphoneStatus === 'granted';
    }

    async requestMicrophone() {
        this.requestCount += 1;
        if (this.microphoneStatus === 'undetermined') {
            this.microphoneStatus = 'granted';
        }
        return this.microphoneStatus === 'granted';
    }

    openSettings() {
        this.openSettingsCount += 1;
    }
}
