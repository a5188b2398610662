import {expect, test} from './support/fixtures';
import {TOURS} from './support/tours';

for (const {name, launchApp, visitViews} of TOURS) {
  test(`${name} makes no network request once loaded`, async ({
    context,
    page,
  }) => {
    const requestedUrls = [];
    page.on('websocket', socket => requestedUrls.push(socket.url()));
    await launchApp(page);
    context.on('request', request => requestedUrls.push(request.url()));

    await visitViews(page, viewName =>
      expect(requestedUrls, viewName).toEqual([]),
    );
  });
}
