import {canContrastGroups} from '../../src/rules/groups';

it.each([
    ['melon', 'gourd'],
    ['gourd', 'nightshade'],
    ['root', 'allium'],
    ['root', 'stalk'],
    ['root', 'nut'],
    ['allium', 'stalk'],
    ['allium', 'leafy'],
    ['leafy', 'stalk'],
    ['leafy', 'flower'],
    ['stalk', 'flower'],
    ['pod', 'nut'],
    ['pome', 'stone'],
    ['stone', 'berry'],
    ['tropical', 'citrus'],
    ['tropical', 'stone'],
    ['tropical', 'melon'],
    ['tropical', 'pod'],
    ['tropical', 'nut'],
    ['citrus', 'other'],
    ['citrus', 'citrus'],
] as const)('never contrasts %s with %s, in either order', (first, second) => {
    expect([canContrastGroups(first, second), canContrastGroups(second, first)]).toEqual([false, false]);
});

it('contrasts groups that do not overlap', () => {
    expect(canContrastGroups('citrus', 'root')).toBe(true);
});
