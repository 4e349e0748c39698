import {createReducer} from '@reduxjs/toolkit';
import type {RecordKey} from '../entities/StoredRecords';
import {resetProgress} from './actions';

/** Holds the storage keys that are write-protected because a read failed at launch. */
export const protectedKeysReducer = createReducer<RecordKey[]>([], builder => builder.addCase(resetProgress, () => []));
