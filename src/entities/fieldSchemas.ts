import * as v from 'valibot';

export const IdSchema = v.pipe(v.string(), v.nonEmpty());

export const CountSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

export const StarCountSchema = v.pipe(CountSchema, v.maxValue(3));

export const TimestampSchema = v.pipe(v.string(), v.isoTimestamp());

/** Never fails: an invalid entry is dropped, and a value that is not an array yields an empty list. */
export function createListSchema<Entry>(
    entrySchema: v.GenericSchema<unknown, Entry>,
): v.GenericSchema<unknown, Entry[]> {
    const entriesSchema = v.pipe(
        v.array(v.fallback(v.nullable(entrySchema), null)),
        v.transform(entries => entries.filter((entry): entry is Entry => entry !== null)),
    );
    return v.fallback(entriesSchema, () => []);
}
