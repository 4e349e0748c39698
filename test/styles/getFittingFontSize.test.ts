import {getFittingFontSize} from '../../src/styles/getFittingFontSize';

it.each([
    {text: 'Watermelon', expectedFontSize: 34},
    {text: 'とうもろこし', expectedFontSize: 33},
    {text: '브로콜리', expectedFontSize: 50},
    {text: '西兰花', expectedFontSize: 66},
])('fits "$text" in 200 dp at font size $expectedFontSize', ({text, expectedFontSize}) => {
    expect(getFittingFontSize(text, 200)).toBe(expectedFontSize);
});

it('fits the longest word when the text may take two lines', () => {
    expect(getFittingFontSize('Red cabbage', 200, 2)).toBe(49);
});
