import type {WakeLock} from '../../src/services/WakeLock';

export class FakeWakeLock implements WakeLock {
    isAcquired = false;

    acquireLock() {
        this.isAcquired = true;
    }

    releaseLock() {
        this.isAcquired = false;
    }
}
