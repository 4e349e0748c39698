import {test as baseTest, expect} from '@playwright/test';

/** Playwright's `test`, which also fails on an uncaught error and on a request beyond the preview's own files. */
export const test = baseTest.extend({
    page: async ({page, baseURL}, runTest) => {
        const errorMessages: string[] = [];
        const requestUrls: string[] = [];
        page.on('pageerror', error => errorMessages.push(error.message));
        page.on('request', request => requestUrls.push(request.url()));

        await runTest(page);

        expect(errorMessages).toEqual([]);
        expect(requestUrls.filter(url => new URL(url).origin !== baseURL)).toEqual([]);
    },
});
